import { LIMITS } from '@portal/domain/limits';
import { getResumeContent, getResumeGaps, type ResumeContent } from '@portal/domain/resumes';
import { appendSuffix } from '@portal/domain/text';
import type { Insertable, Selectable } from 'kysely';
import type { Resumes } from '../../db/types';
import { createNotFoundError } from '../../errors';
import type { ViewerContext } from '../auth/sessions';
import { assertOwnsFile } from '../files/ownership';
import { publishSeekerChange } from '../profiles/changes';

type Resume = Selectable<Resumes> & { pdfName: string | null };

/** Serializes one seeker's resume writes until the current transaction ends. */
export async function lockResumes(ctx: ViewerContext): Promise<void> {
  await ctx.db
    .selectFrom('seekerProfiles')
    .select('userId')
    .where('userId', '=', ctx.viewer.userId)
    .forNoKeyUpdate()
    .execute();
}

export function getOwnResume(ctx: ViewerContext, id: string): Promise<Resume> {
  return ctx.db
    .selectFrom('resumes')
    .leftJoin('files', 'files.key', 'resumes.pdfKey')
    .selectAll('resumes')
    .select('files.name as pdfName')
    .where((eb) => eb.and({ id, seekerId: ctx.viewer.userId }))
    .executeTakeFirstOrThrow(() => createNotFoundError('resume'));
}

async function buildRow(ctx: ViewerContext, content: ResumeContent): Promise<Insertable<Resumes>> {
  const seekerId = ctx.viewer.userId;
  await assertOwnsFile(ctx, seekerId, { kind: 'resume', field: 'pdfKey', key: content.pdfKey });
  return {
    ...getResumeContent(content),
    seekerId,
    experience: JSON.stringify(content.experience),
    education: JSON.stringify(content.education),
    isComplete: getResumeGaps(content).length === 0,
    updatedAt: ctx.clock.now(),
  };
}

/** Call in a transaction. A repeated `requestId` updates the resume that the first request created. */
export async function createResume(
  ctx: ViewerContext,
  content: ResumeContent,
  requestId?: string,
): Promise<Resume> {
  await lockResumes(ctx);
  const row = await buildRow(ctx, content);
  const { id } = await ctx.db
    .insertInto('resumes')
    .values({ ...row, requestId })
    .onConflict((conflict) => conflict.columns(['seekerId', 'requestId']).doUpdateSet(row))
    .returning('id')
    .executeTakeFirstOrThrow();

  const otherResumes = ctx.db
    .selectFrom('resumes')
    .select('id')
    .where('seekerId', '=', ctx.viewer.userId)
    .where('id', '<>', id);
  await ctx.db
    .updateTable('seekerProfiles')
    .set({ defaultResumeId: id })
    .where('userId', '=', ctx.viewer.userId)
    .where((eb) => eb.not(eb.exists(otherResumes)))
    .execute();
  await publishSeekerChange(ctx, ctx.viewer.userId, ['resumes']);
  return getOwnResume(ctx, id);
}

/** Call in a transaction, after `lockResumes`. */
export async function updateResume(
  ctx: ViewerContext,
  resume: Resume,
  editorId: string | null,
): Promise<Resume> {
  await ctx.db
    .updateTable('resumes')
    .set({ ...(await buildRow(ctx, resume)), version: resume.version + 1, editorId })
    .where('id', '=', resume.id)
    .execute();
  await publishSeekerChange(ctx, resume.seekerId, ['resumes.list']);
  return getOwnResume(ctx, resume.id);
}

export function addTitleSuffix(resume: ResumeContent, suffix: string): ResumeContent {
  return { ...resume, title: appendSuffix(resume.title, suffix, LIMITS.lineLength) };
}
