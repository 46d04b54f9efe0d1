import { SEEKERS, USERS } from '../support/callers';

const PARTICIPANTS = ['seeker', 'employer'];

export default async function createEntries({ employer, otherEmployer, application }) {
  const { id, conversationId } = await employer.api.messages.send.mutate({
    applicationId: application.id,
    body: 'When can you start?',
  });
  return {
    'messages.threads': { allow: USERS },
    'messages.unreadCount': { allow: USERS },
    'messages.thread': { allow: PARTICIPANTS, input: { applicationId: application.id } },
    'messages.list': { allow: PARTICIPANTS, input: { conversationId } },
    'messages.send': {
      allow: PARTICIPANTS,
      input: { conversationId, body: 'On Monday', requestId: 'first' },
    },
    'messages.markRead': { allow: PARTICIPANTS, input: { conversationId, upToId: id } },
    'messages.setDetailsShared': { allow: ['seeker'], input: { conversationId, isShared: true } },
    'messages.setBlocked': {
      allow: PARTICIPANTS,
      input: { conversationId, isBlocked: false },
      order: 40,
    },
    'privacy.status': { allow: SEEKERS },
    'privacy.resumeViews': { allow: SEEKERS },
    'privacy.hiddenCompanies': { allow: SEEKERS },
    'privacy.setHidden': {
      allow: SEEKERS,
      input: { companyId: otherEmployer.companyId, isHidden: false },
      order: 40,
    },
  };
}
