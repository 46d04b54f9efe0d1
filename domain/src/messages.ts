import { object, type InferType } from 'yup';
import type { Role } from './auth';
import { createTextSchema, idSchema } from './fields';
import { LIMITS } from './limits';
import { defineEnumeration, defineStrings, type ValueOf } from './strings';

const t = defineStrings('messages', {
  bodyRequired: 'Type a message first',
  warning:
    'Be careful. This message seems to ask for money or private details. Never pay, and never give out your BVN or PIN.',
});

/** Identifies a thread by exactly one id. The last two also identify a thread with no message yet. */
export const threadKeySchema = object({
  conversationId: idSchema.optional(),
  applicationId: idSchema.optional(),
  /** The candidate of an employer's outreach. */
  seekerId: idSchema.optional(),
});

export type ThreadKey = InferType<typeof threadKeySchema>;

export const messageSchema = object({
  body: createTextSchema(LIMITS.messageLength).required(() => t('bodyRequired')),
});

export const SEND_REFUSALS = defineEnumeration('sendRefusals', {
  blockedByViewer: 'You blocked this account. Unblock it to send and receive messages',
  closed: 'This conversation is closed to new messages',
  awaitingAnswer: 'You can send another message once the candidate answers',
  companyHeld: 'You cannot start a conversation while our team reviews your company',
});
export type SendRefusal = ValueOf<typeof SEND_REFUSALS>;

interface ThreadState {
  /** The sides that have blocked the other. */
  blockerRoles: Role[];
  /** True if either account is deleted or suspended, or the application's job is removed. */
  isClosed: boolean;
  /** True for outreach that has the employer's message and none from the seeker. */
  isUnansweredOutreach: boolean;
  /** True for outreach that has no message yet, from a company that is held for review. */
  isHeldOutreach: boolean;
}

/** Returns why `senderRole` cannot write in a thread, or null. A blocked sender is not told why. */
export function getSendRefusal(senderRole: Role, thread: ThreadState): SendRefusal | null {
  if (thread.blockerRoles.includes(senderRole)) return 'blockedByViewer';
  if (thread.blockerRoles.length > 0 || thread.isClosed) return 'closed';
  if (thread.isHeldOutreach) return 'companyHeld';
  return senderRole === 'employer' && thread.isUnansweredOutreach ? 'awaitingAnswer' : null;
}

/** The text that accompanies a message that screening flagged. */
export function getMessageWarning(): string {
  return t('warning');
}
