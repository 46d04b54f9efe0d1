import { randomUUID } from 'node:crypto';
import type { CompanyInput } from '@portal/domain/companies';
import type { JobInput } from '@portal/domain/jobs';
import type { ProfileInput } from '@portal/domain/profiles';
import type { ResumeInput } from '@portal/domain/resumes';
import type { AppRouter, Inputs, Outputs } from '@portal/server/router';
import { createTRPCClient, httpLink, type TRPCClient } from '@trpc/client';
import type { TestSmtpServer } from './smtp-server';

/** A running server, in this process or another. */
export interface Backend {
  url: string;
  smtp: TestSmtpServer;
}

export interface Client {
  api: TRPCClient<AppRouter>;
  /** `fetch` for a path on the server, with this client's token. */
  fetch: (
    path: string,
    init?: Omit<RequestInit, 'headers'> & { headers?: Record<string, string> },
  ) => Promise<Response>;
}

export interface User extends Client {
  id: string;
  email: string;
  token: string;
}

export const COMPANY = {
  name: 'Ìlera Foods',
  industry: 'manufacturing',
  sizeBand: '51-200',
  state: 'LA',
  city: 'Ikeja',
} satisfies CompanyInput;

export const JOB = {
  title: 'Junior Accountant',
  discipline: 'accounting',
  state: 'LA',
  city: 'Ikeja',
  salaryMinNgn: 250_000,
  salaryMaxNgn: 400_000,
  description:
    'Join a friendly team that takes pride in careful work. You will report to the head of the unit and be trained on the job.',
} satisfies JobInput;

export const RESUME = {
  title: 'Accounting resume',
  summary: 'Accountant with four years of bookkeeping and tax work in retail.',
  experience: [
    { employer: 'Ojamart', role: 'Accounts Officer', start: '2022-03', end: null, details: '' },
  ],
  education: [{ school: 'University of Lagos', qualification: 'B.Sc. Accounting', year: 2021 }],
  skills: ['Excel', 'Bookkeeping', 'Payroll'],
} satisfies ResumeInput;

export const PDF_CONTENT = Buffer.from(
  '%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n',
);

export function createEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** With no `token`, the client is a guest. */
export function createClient(backend: Pick<Backend, 'url'>, token?: string): Client {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  return {
    api: createTRPCClient<AppRouter>({
      links: [httpLink({ url: `${backend.url}/api/trpc`, headers })],
    }),
    fetch: (path, init) =>
      fetch(backend.url + path, { ...init, headers: { ...headers, ...init?.headers } }),
  };
}

/** Signs in with a code from the SMTP server. A new address creates an account with no role. */
export async function signIn(backend: Backend, email = createEmail()): Promise<User> {
  const { api } = createClient(backend);
  await api.auth.sendCode.mutate({ email });
  const { token, account } = await api.auth.verifyCode.mutate({
    email,
    code: backend.smtp.getCode(email),
  });
  return { ...createClient(backend, token), id: account.id, email, token };
}

export async function createSeeker(
  backend: Backend,
  profile: Partial<ProfileInput> = {},
): Promise<User> {
  const user = await signIn(backend);
  await user.api.auth.chooseRole.mutate({ role: 'seeker' });
  await user.api.profiles.save.mutate({ fullName: 'Adaeze Okafor', ...profile });
  return user;
}

export async function createEmployer(
  backend: Backend,
  company: Partial<CompanyInput> = {},
): Promise<User & { companyId: string }> {
  const user = await signIn(backend);
  await user.api.auth.chooseRole.mutate({ role: 'employer' });
  const { id } = await user.api.companies.save.mutate({ ...COMPANY, ...company });
  return { ...user, companyId: id };
}

export async function publishJob(
  employer: Client,
  job: JobInput = {},
): Promise<Outputs['jobs']['publish']> {
  const { id } = await employer.api.jobs.create.mutate({ ...JOB, ...job });
  return employer.api.jobs.publish.mutate({ id });
}

export function createResume(
  seeker: Client,
  resume: ResumeInput = {},
): Promise<Outputs['resumes']['create']> {
  return seeker.api.resumes.create.mutate({ ...RESUME, ...resume });
}

/** Applies with `input.resumeId`, or else with a new complete resume. */
export async function applyToJob(
  seeker: Client,
  jobId: string,
  input: Partial<Inputs['applications.apply']> = {},
): Promise<Outputs['applications.apply']> {
  const resumeId = input.resumeId ?? (await createResume(seeker)).id;
  return seeker.api['applications.apply'].mutate({ ...input, jobId, resumeId });
}

export function postFile(
  client: Client,
  path: string,
  content: Uint8Array,
  name = 'cv.pdf',
): Promise<Response> {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(content)]), name);
  return client.fetch(path, { method: 'POST', body });
}

/** Uploads a file that the server must accept, and returns its key. */
export async function uploadFile(
  client: Client,
  kind: string,
  content: Uint8Array = PDF_CONTENT,
  name?: string,
): Promise<string> {
  const response = await postFile(client, `/api/files/${kind}`, content, name);
  if (!response.ok)
    throw new Error(`Upload failed with status ${response.status}: ${await response.text()}`);
  return ((await response.json()) as { key: string }).key;
}
