import { DEMO_EMAILS } from '../dev/demo/accounts';
import { JOB, signIn, uploadFile, type Backend, type Client, type User } from './builders';

export const SCAM_DESCRIPTION = `${JOB.description} Applicants must pay a ₦5,000 registration fee.`;

export function signInOperator(backend: Backend): Promise<User> {
  return signIn(backend, DEMO_EMAILS.operator);
}

export async function requestVerification(
  employer: Client,
): Promise<{ id: string; certificateKey: string }> {
  const certificateKey = await uploadFile(employer, 'certificate');
  const { id } = await employer.api.verification.request.mutate({
    cacNumber: 'rc: 123-4567',
    certificateKey,
  });
  return { id, certificateKey };
}

export async function verifyCompany(operator: Client, employer: Client): Promise<void> {
  const { id } = await requestVerification(employer);
  await operator.api.operator.decideVerification.mutate({
    id,
    isApproved: true,
    reason: 'It matches the CAC register.',
  });
}

export function reportJob(reporter: Client, jobId: string): Promise<{ id: string }> {
  return reporter.api.trust.report.mutate({
    target: 'job',
    targetId: jobId,
    reason: 'asked_for_money',
    details: '',
  });
}
