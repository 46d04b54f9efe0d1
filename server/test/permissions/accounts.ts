import { COMPANY, createEmail } from '../../../test/builders';
import { EMPLOYERS, EVERYONE, SEEKERS, USERS } from '../support/callers';

export default async function createEntries({ server, guest }) {
  const email = createEmail();
  await guest.api.auth.sendCode.mutate({ email });
  return {
    'auth.me': { allow: EVERYONE },
    'auth.sendCode': { allow: EVERYONE, input: { email: createEmail() } },
    'auth.verifyCode': { allow: EVERYONE, input: { email, code: server.smtp.getCode(email) } },
    'auth.chooseRole': { allow: USERS, input: { role: 'seeker' } },
    'auth.signOut': { allow: ['otherSeeker', ...USERS], order: 100 },
    'auth.signOutEverywhere': { allow: ['roleless', ...USERS], order: 100 },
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
    'notices.list': { allow: USERS },
    'notices.unreadCount': { allow: USERS },
    'notices.markRead': { allow: USERS, input: { upToId: '1' } },
  };
}
