import { COMPANY, createEmail } from '../../../test/builders';
import { EMPLOYERS, EVERYONE, SEEKERS, SESSIONS, USERS } from '../support/callers';

export default async function createEntries({ server, guest, employer, job }) {
  const email = createEmail();
  await guest.api.auth.sendCode.mutate({ email });
  return {
    'auth.me': { allow: EVERYONE },
    'auth.sendCode': { allow: EVERYONE, input: { email: createEmail() } },
    'auth.verifyCode': { allow: EVERYONE, input: { email, code: server.smtp.getCode(email) } },
    'auth.chooseRole': { allow: USERS, input: { role: 'seeker' } },
    'auth.signOut': { allow: ['otherSeeker', ...SESSIONS], order: 100 },
    'auth.signOutEverywhere': { allow: ['roleless', ...SESSIONS], order: 100 },
    'account.delete': { allow: ['otherEmployer', ...SESSIONS], order: 100 },
    'GET /api/account/export': {
      allow: SESSIONS,
      request: (client) => client.fetch('/api/account/export'),
    },
    'profiles.mine': { allow: SEEKERS },
    'profiles.save': {
      allow: SEEKERS,
      input: {
        fullName: 'Adaeze Okafor',
        phone: '0803 123 4567',
        yearsExperience: 2,
        disciplines: ['sales'],
      },
    },
    'companies.mine': { allow: EMPLOYERS },
    'companies.save': { allow: EMPLOYERS, input: { ...COMPANY, website: 'example.com' } },
    'companies.list': { allow: EVERYONE, input: { name: 'foods' } },
    'companies.get': { allow: EVERYONE, input: { id: employer.companyId } },
    'favourites.jobIds': { allow: SEEKERS },
    'favourites.list': { allow: SEEKERS },
    'favourites.set': { allow: SEEKERS, input: { jobId: job.id, isFavourite: true } },
    'notices.muted': { allow: SESSIONS },
    'notices.setPreference': {
      allow: SESSIONS,
      input: { category: 'messages', channel: 'mail', isEnabled: false },
    },
    'notices.registerDevice': { allow: USERS, input: { token: 'ExponentPushToken[device]' } },
    'notices.list': { allow: USERS },
    'notices.unreadCount': { allow: USERS },
    'notices.markRead': { allow: USERS, input: { upToId: '1' } },
  };
}
