import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { CompanyForm } from '@/features/companies/company-form';
import { ImportCvCard } from '@/features/cv/import-card';
import { ProfileForm } from '@/features/profiles/profile-form';
import { createStringsHook } from '@/i18n';
import { Screen } from '@/ui/screen';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { clearPendingSignIn, readPendingSignIn } from './pending-sign-in';
import { RoleStep } from './role-step';
import { getHomeHref, setAccount, useAccount, type Account } from './session';

const useStrings = createStringsHook('signIn', {
  email: 'Sign in or sign up',
  code: 'Check your e-mail',
  role: 'Welcome',
  seeker: 'Set up your profile',
  employer: 'Set up your company',
});

const INTERNAL_PATH = /^\/[a-z]/;
/** Only a seeker applies for a job or saves one. */
const JOB_ACTION_PATH = /^\/jobs\/\d+\?action=(apply|save)/;

function isSetUp(account: Account): boolean {
  return account.name !== '' || (account.isOperator && !account.role);
}

/** Takes a visitor through e-mail, code, role and profile, then to the `next` parameter's path. */
export function SignInScreen(): ReactNode {
  const t = useStrings();
  const account = useAccount();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const nextPath = next && INTERNAL_PATH.test(next) ? next : undefined;
  const [email, setEmail] = useState(() => readPendingSignIn()?.email);
  const destination = account && isSetUp(account) ? (nextPath ?? getHomeHref(account)) : undefined;

  useFocusEffect(
    useCallback(() => {
      if (destination) router.dismissTo(destination);
    }, [destination]),
  );

  function changeEmail(): void {
    clearPendingSignIn();
    setEmail(undefined);
  }

  function finishSetup(name: string): void {
    if (account) setAccount({ ...account, name });
  }

  if (destination) return null;
  const guestStep = email ? 'code' : 'email';
  const step = account ? (account.role ?? 'role') : guestStep;
  return (
    <Screen
      title={t(step)}
      parentHref="/jobs"
      onBack={step === 'code' ? changeEmail : undefined}
      width={step === 'seeker' || step === 'employer' ? 'narrow' : 'compact'}
    >
      {step === 'email' && <EmailStep nextPath={nextPath} onSent={setEmail} />}
      {step === 'code' && email !== undefined && (
        <CodeStep email={email} nextPath={nextPath} onChangeEmail={changeEmail} />
      )}
      {step === 'role' && (
        <RoleStep initialRole={JOB_ACTION_PATH.test(nextPath ?? '') ? 'seeker' : undefined} />
      )}
      {step === 'seeker' && (
        <ProfileForm onSaved={(profile) => finishSetup(profile.fullName)}>
          <ImportCvCard />
        </ProfileForm>
      )}
      {step === 'employer' && <CompanyForm onSaved={(company) => finishSetup(company.name)} />}
    </Screen>
  );
}
