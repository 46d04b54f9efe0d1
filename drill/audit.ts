import type { Database } from '@portal/server/db/connection';
import { sql } from 'kysely';
import type { TestSmtpServer } from '../test/smtp-server';
import type { Ledger } from './load';

export interface Tally {
  expected: number;
  lost: number;
  doubled: number;
}

/** Compares two multisets. */
function compareKeys(expectedKeys: string[], actualKeys: string[]): Tally {
  const surpluses = new Map<string, number>();
  for (const key of actualKeys) surpluses.set(key, (surpluses.get(key) ?? 0) + 1);
  for (const key of expectedKeys) surpluses.set(key, (surpluses.get(key) ?? 0) - 1);
  const sumPositive = (sign: number): number =>
    [...surpluses.values()].reduce((sum, surplus) => sum + Math.max(0, sign * surplus), 0);
  return { expected: expectedKeys.length, lost: sumPositive(-1), doubled: sumPositive(1) };
}

export async function auditWrites(db: Database, ledger: Ledger): Promise<Record<string, Tally>> {
  const { applications, files } = ledger;
  const jobs = await db.selectFrom('jobs').select('id').where('deadline', 'is', null).execute();
  const storedApplications = await db.selectFrom('applications').select(['id', 'stage']).execute();
  const moves = await db
    .selectFrom('applicationEvents')
    .select(['applicationId', 'type'])
    .where('type', 'in', ['reviewed', 'shortlisted'])
    .execute();
  const messages = await db.selectFrom('messages').select('body').execute();
  const notices = await db
    .selectFrom('notices')
    .select('path')
    .where('category', '=', 'applications')
    .execute();
  const fileContents = [];
  for (const { key, owner } of files)
    fileContents.push(await (await owner.fetch(`/api/files/resume/${key}`)).text());

  return {
    Jobs: compareKeys(
      ledger.jobIds,
      jobs.map(({ id }) => id),
    ),
    Applications: compareKeys(
      applications.map(({ id, stages }) => `${id} ${stages.at(-1)}`),
      storedApplications.map(({ id, stage }) => `${id} ${stage}`),
    ),
    'Stage moves': compareKeys(
      applications.flatMap(({ id, stages }) => stages.map((stage) => `${id} ${stage}`)),
      moves.map(({ applicationId, type }) => `${applicationId} ${type}`),
    ),
    Messages: compareKeys(
      ledger.messageBodies,
      messages.map(({ body }) => body),
    ),
    Uploads: compareKeys(
      files.map(({ content }) => content),
      fileContents,
    ),
    Notices: compareKeys(
      [
        ...ledger.jobIds.map((id) => `/employer/jobs/${id}/applicants`),
        ...applications.flatMap(({ id, stages }) => stages.map(() => `/applications/${id}`)),
      ],
      notices.map(({ path }) => path),
    ),
  };
}

/** Compares the stage notices with the mail that the SMTP server accepted, by Message-ID. */
export async function auditMail(db: Database, smtp: TestSmtpServer): Promise<Tally> {
  const notices = await db
    .selectFrom('notices')
    .innerJoin('users', 'users.id', 'notices.userId')
    .select(['notices.id', 'email'])
    .where('path', 'like', '/applications/%')
    .execute();
  const noticeIds = notices.map(({ id }) => id);
  const mailedIds = [...new Set(notices.map(({ email }) => email))]
    .flatMap(smtp.getMessages)
    .map(({ messageId }) => messageId?.split('.')[1] ?? '');
  return compareKeys(
    noticeIds,
    mailedIds.filter((id) => noticeIds.includes(id)),
  );
}

export async function countTaskRuns(db: Database, taskName: string): Promise<number> {
  const { rows } =
    await sql`select id from pgboss.job where name = ${taskName} and state = 'completed'`.execute(
      db,
    );
  return rows.length;
}
