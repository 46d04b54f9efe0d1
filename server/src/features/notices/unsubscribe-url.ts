import type { OptionalCategory } from '@portal/domain/notices';
import type { Context } from '../../context';
import { createKeyedHash } from '../../keyed-hash';

export interface Subscription {
  userId: string;
  category: OptionalCategory;
}

export function signSubscription(ctx: Context, { userId, category }: Subscription): string {
  return createKeyedHash(ctx, 'unsubscribe', `${userId}:${category}`);
}

export function getUnsubscribeUrl(ctx: Context, subscription: Subscription): string {
  return `${ctx.settings.publicUrl}/api/unsubscribe/${subscription.userId}/${subscription.category}/${signSubscription(ctx, subscription)}`;
}
