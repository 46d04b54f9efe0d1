import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import type { OperatorAction } from '../../db/types';
import type { ViewerContext } from '../auth/sessions';
import { invalidateForUsers } from '../live/events';

interface LogEntry {
  action: OperatorAction;
  subject: string;
  /** The user whom `subject` names. */
  aboutUserId?: string | null;
  reason?: string;
}

/** Refreshes every open operator console. */
export async function invalidateOperatorConsole(ctx: Context): Promise<void> {
  const operators = await ctx.db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('email', ctx.settings.operatorEmails))
    .execute();
  await invalidateForUsers(
    ctx,
    operators.map(({ id }) => id),
    ['operator'],
  );
}

/** Call in the transaction of the action. */
export async function logOperatorAction(ctx: ViewerContext, entry: LogEntry): Promise<void> {
  await ctx.db
    .insertInto('operatorLog')
    .values({ ...entry, operatorEmail: ctx.viewer.email, createdAt: ctx.clock.now() })
    .execute();
  await invalidateOperatorConsole(ctx);
}
