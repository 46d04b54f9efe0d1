import { canMoveTo, canWithdraw, setStageSchema, STAGES } from '@portal/domain/applications';
import { idInputSchema } from '@portal/domain/fields';
import { defineStrings } from '@portal/domain/strings';
import { runInTransaction, type Context } from '../../context';
import { createError } from '../../errors';
import { companyProcedure, seekerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { notify, type NewNotice } from '../notices/notify';
import { cancelCalendarEvents } from './calendar';
import { createInvalidMoveError, lockOwnApplicant, moveApplicants } from './move';
import { lockOwnApplication, type LockedApplication } from './queries';
import { changeStage } from './stage-change';
import { buildEmployerNotice } from './stage-notices';

const t = defineStrings('stageProcedures', {
  cannotWithdraw: 'You cannot withdraw an application at the {{stage}} stage',
  noOffer: 'This application has no offer to decline',
  withdrawnTitle: 'Application withdrawn: {{job}}',
  withdrawnBody: '{{name}} has withdrawn and will not attend an interview.',
  declinedTitle: 'Offer declined: {{job}}',
  declinedBody: '{{name}} has declined your offer.',
  cancelledTitle: 'Interview cancelled: {{job}}',
  cancelledBody: 'You withdrew your application, so your interview is cancelled.',
});

function buildDepartureNotice(
  application: LockedApplication,
  stage: 'withdrawn' | 'declined',
): NewNotice {
  const title = t(`${stage}Title`, { job: application.jobTitle });
  const body = t(`${stage}Body`, { name: application.fullName ?? '' });
  return buildEmployerNotice(application, title, body);
}

/** Tells the employer, and sends both sides the cancellation of an upcoming interview. */
async function notifyInterviewWithdrawal(
  ctx: Context,
  application: LockedApplication,
): Promise<void> {
  const calendarEvent = (await cancelCalendarEvents(ctx, [application])).get(application.id);
  const notices = [{ ...buildDepartureNotice(application, 'withdrawn'), calendarEvent }];
  if (calendarEvent) {
    notices.push({
      userId: application.seekerId,
      aboutUserId: application.ownerUserId,
      category: 'applications',
      title: t('cancelledTitle', { job: application.jobTitle }),
      body: t('cancelledBody'),
      path: `/applications/${application.id}`,
      calendarEvent,
    });
  }
  await notify(ctx, notices);
}

/** Repeating any of these calls succeeds and changes nothing, so a retry is harmless. */
export const stageProcedures = {
  setStage: companyProcedure.input(validateInput(setStageSchema)).mutation(({ ctx, input }) =>
    runInTransaction(ctx, async (ctx) => {
      const { id, stage, message } = input;
      const applicant = await lockOwnApplicant(ctx, id);
      if (applicant.stage === stage) return { id, stage, batchId: null };
      if (!canMoveTo(applicant.stage, stage)) throw createInvalidMoveError(applicant.stage, stage);
      const { batchId } = await moveApplicants(ctx, [applicant], { stage, message });
      return { id, stage, batchId };
    }),
  ),

  withdraw: seekerProcedure.input(validateInput(idInputSchema)).mutation(({ ctx, input }) =>
    runInTransaction(ctx, async (ctx) => {
      const application = await lockOwnApplication(ctx, input.id);
      const { stage } = application;
      if (stage === 'withdrawn') return;
      if (!canWithdraw(stage))
        throw createError('CONFLICT', t('cannotWithdraw', { stage: STAGES.getLabel(stage) }));
      await changeStage(ctx, [application], 'withdrawn');
      if (stage === 'interview') await notifyInterviewWithdrawal(ctx, application);
    }),
  ),

  declineOffer: seekerProcedure.input(validateInput(idInputSchema)).mutation(({ ctx, input }) =>
    runInTransaction(ctx, async (ctx) => {
      const application = await lockOwnApplication(ctx, input.id);
      if (application.stage === 'declined') return;
      if (application.stage !== 'offered') throw createError('CONFLICT', t('noOffer'));
      await changeStage(ctx, [application], 'declined');
      await notify(ctx, [buildDepartureNotice(application, 'declined')]);
    }),
  ),
};
