import { canMoveTo, STAGES, type EmployerStage, type Stage } from '@portal/domain/applications';
import { defineStrings } from '@portal/domain/strings';
import type { TRPCError } from '@trpc/server';
import type { Expression, SqlBool } from 'kysely';
import type { Context } from '../../context';
import { createError, createNotFoundError } from '../../errors';
import type { ViewerContext } from '../auth/sessions';
import { isOwnApplication, lockApplications, type LockedApplication } from './queries';
import { findPendingRejections, scheduleRejections } from './rejections';
import { publishStageChange } from './stage-change';

const t = defineStrings('stageMoves', {
  invalidMove: 'An application cannot move from {{from}} to {{to}}',
  deletedUser: 'This applicant has deleted their account',
  jobRemoved: 'This job was removed, so you can only reject its applicants, with no message',
});

interface MoveResult {
  movedCount: number;
  /** For a rejection, the input of `desk.undoRejections`. */
  batchId: string | null;
}

/** Locks applications and returns them as the employer sees them, with any pending rejection. */
export async function lockApplicants(
  ctx: Context,
  condition: Expression<SqlBool>,
): Promise<LockedApplication[]> {
  const applications = await lockApplications(ctx, condition);
  // A join in the statement above would miss a rejection committed while it waited for the lock.
  const rejectedIds = await findPendingRejections(
    ctx,
    applications.map(({ id }) => id),
  );
  return applications.map((application) =>
    rejectedIds.has(application.id) ? { ...application, stage: 'rejected' } : application,
  );
}

export async function lockOwnApplicant(ctx: ViewerContext, id: string): Promise<LockedApplication> {
  const [applicant] = await lockApplicants(ctx, isOwnApplication(ctx.viewer, id));
  if (!applicant) throw createNotFoundError('application');
  return applicant;
}

export function assertSeekerExists({ seekerId }: LockedApplication): void {
  if (seekerId === null) throw createError('CONFLICT', t('deletedUser'));
}

export function createInvalidMoveError(from: Stage, to: Stage): TRPCError {
  return createError(
    'CONFLICT',
    t('invalidMove', { from: STAGES.getLabel(from), to: STAGES.getLabel(to) }),
  );
}

/** The employer's move of one or many `applicants` of one job. It skips those that cannot move. */
export async function moveApplicants(
  ctx: ViewerContext,
  applicants: LockedApplication[],
  { stage, message = '' }: { stage: EmployerStage; message?: string },
): Promise<MoveResult> {
  const movable = applicants.filter((applicant) => canMoveTo(applicant.stage, stage));
  if (!movable[0]) return { movedCount: 0, batchId: null };
  if (movable[0].moderation === 'removed' && (stage !== 'rejected' || message !== ''))
    throw createError('CONFLICT', t('jobRemoved'));

  if (stage === 'rejected') {
    const { batchId } = await scheduleRejections(
      ctx,
      movable.map(({ id }) => id),
      message,
    );
    return { movedCount: movable.length, batchId };
  }
  await publishStageChange(ctx, movable, stage, message);
  return { movedCount: movable.length, batchId: null };
}
