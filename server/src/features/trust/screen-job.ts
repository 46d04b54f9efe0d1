import { hash } from 'node:crypto';
import { findDemand } from '@portal/domain/screening';
import { defineStrings } from '@portal/domain/strings';
import type { Context } from '../../context';
import { createError } from '../../errors';
import { notifyJobRemoval } from '../applications/moderation';
import type { JobRow } from '../jobs/queries';
import { notify } from '../notices/notify';
import { invalidateOperatorConsole } from '../operator/log';

const t = defineStrings('screenJob', {
  heldTitle: 'Your job is on hold: {{title}}',
  heldBody:
    '{{reason}}\n\nJobs here must be free to apply for. Edit that out and the job goes live at once, or wait for our team to review it.',
  companyUnderReview: 'Your company is under review.',
  cannotRepost:
    'Our team is reviewing this job or has removed it, so it cannot be published or copied',
});

export type Moderation = Pick<JobRow, 'moderation' | 'moderationReason'>;

export const NOT_MODERATED: Moderation = { moderation: null, moderationReason: null };

export function isSameModeration(first: Moderation, second: Moderation): boolean {
  return (
    first.moderation === second.moderation && first.moderationReason === second.moderationReason
  );
}

export function getCompanyHold(): Moderation {
  return { moderation: 'held_for_review', moderationReason: t('companyUnderReview') };
}

type Advert = Pick<
  JobRow,
  'title' | 'city' | 'address' | 'description' | 'requirements' | 'questions'
>;

/** Returns every text of `job` that its owner typed and that seekers read. */
export function listAdvertTexts(job: Advert): string[] {
  const questionTexts = job.questions.flatMap(({ text, options = [] }) => [text, ...options]);
  return [job.title, job.city, job.address, job.description, job.requirements, ...questionTexts];
}

function getAdvertText(job: Advert): string {
  return listAdvertTexts(job).join('\n');
}

/** Lets the job's current text pass screening. Any change to the text is screened again. */
export async function approveAdvert(ctx: Context, job: JobRow): Promise<void> {
  const textHash = hash('sha256', getAdvertText(job));
  await ctx.db
    .insertInto('approvedAdverts')
    .values({ jobId: job.id, textHash })
    .onConflict((conflict) => conflict.column('jobId').doUpdateSet({ textHash }))
    .execute();
}

async function screenText(ctx: Context, job: JobRow): Promise<Moderation> {
  const removedOriginal = await ctx.db
    .selectFrom('jobs')
    .select(['moderation', 'moderationReason'])
    .where((eb) =>
      eb.and({ companyId: job.companyId, moderation: 'removed', description: job.description }),
    )
    .executeTakeFirst();
  const text = getAdvertText(job);
  const demand = findDemand(text);
  if (!removedOriginal && !demand) return NOT_MODERATED;

  const approval = await ctx.db
    .selectFrom('approvedAdverts')
    .select('textHash')
    .where('jobId', '=', job.id)
    .executeTakeFirst();
  if (approval?.textHash === hash('sha256', text)) return NOT_MODERATED;
  return (
    removedOriginal ?? {
      moderation: 'held_by_screening',
      moderationReason: demand?.explanation ?? null,
    }
  );
}

/**
 * Holds or releases a saved job by its text and its company's standing. Only an operator undoes a
 * removal. The caller has locked the company.
 */
export async function screenJob(ctx: Context, job: JobRow): Promise<JobRow> {
  if (job.status === 'draft' || job.moderation === 'removed') return job;
  const company = await ctx.db
    .selectFrom('companies')
    .select(['ownerUserId', 'moderation'])
    .where('id', '=', job.companyId)
    .executeTakeFirstOrThrow();
  const result = company.moderation ? getCompanyHold() : await screenText(ctx, job);
  if (isSameModeration(job, result)) return job;

  await ctx.db.updateTable('jobs').set(result).where('id', '=', job.id).execute();
  await invalidateOperatorConsole(ctx);
  if (result.moderation === 'removed') await notifyJobRemoval(ctx, job.id);
  if (result.moderation === 'held_by_screening') {
    await notify(ctx, [
      {
        userId: company.ownerUserId,
        category: 'account',
        title: t('heldTitle', { title: job.title }),
        body: t('heldBody', { reason: result.moderationReason ?? '' }),
        path: `/employer/jobs/${job.id}/edit`,
      },
    ]);
  }
  return { ...job, ...result };
}

/** Refuses to reopen or duplicate a job that reports or an operator took out of the lists. */
export function assertCanRepost(job: JobRow): void {
  if (job.moderation === 'held_for_review' || job.moderation === 'removed')
    throw createError('CONFLICT', t('cannotRepost'));
}
