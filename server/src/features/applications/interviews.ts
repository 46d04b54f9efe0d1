import { canInvite, getNoResponseTime } from '@portal/domain/applications';
import { createIntegerSchema, idInputSchema } from '@portal/domain/fields';
import {
  formatInterviewTime,
  getReminderTime,
  invitationResponseSchema,
  invitationSchema,
  parseLagosTime,
  type InvitationInput,
} from '@portal/domain/interviews';
import { defineStrings } from '@portal/domain/strings';
import type { Selectable } from 'kysely';
import { runInTransaction, type Context } from '../../context';
import type { Interviews } from '../../db/types';
import { createError, FieldValidationError } from '../../errors';
import { companyProcedure, seekerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { invalidateForUsers } from '../live/events';
import { notify } from '../notices/notify';
import { joinParagraphs } from './employer-text';
import { recordEvents } from './events';
import { buildInterviewNotice } from './interview-notices';
import { assertSeekerExists, createInvalidMoveError, lockOwnApplicant } from './move';
import { lockOwnApplication, selectInterviews } from './queries';
import { changeStage } from './stage-change';
import { buildEmployerNotice } from './stage-notices';

const t = defineStrings('interviewProcedures', {
  pastTime: 'This time has passed. Choose a later one',
  cannotContact: 'You can no longer contact this applicant',
  notOpen: 'This invitation is no longer open',
  changed: 'The employer has changed this invitation. Read it again before you answer',
  acceptedTitle: 'Interview accepted: {{job}}',
  acceptedBody: '{{name}} will attend on {{time}}.',
  declinedTitle: 'Interview declined: {{job}}',
  declinedBody: '{{name}} will not attend on {{time}}.',
  rescheduleTitle: 'Another interview time requested: {{job}}',
  rescheduleBody: '{{name}} cannot attend on {{time}} and asks for another time.',
});

const responseInputSchema = invitationResponseSchema.concat(idInputSchema).shape({
  /** The `sequence` of the invitation that the seeker read. */
  sequence: createIntegerSchema(0, 1_000_000).required(),
});

/** Returns undefined when an equal invitation already stands, as after a retried request. */
function saveInvitation(
  ctx: Context,
  applicationId: string,
  { date, time, link = null, ...fields }: InvitationInput,
): Promise<Selectable<Interviews> | undefined> {
  const now = ctx.clock.now();
  const details = { ...fields, link, startsAt: parseLagosTime(date, time) };
  if (details.startsAt <= now) throw new FieldValidationError({ time: t('pastTime') });
  const row = {
    ...details,
    response: null,
    responseNote: '',
    reminderDueAt: getReminderTime(details.startsAt, now),
  };
  const detailColumns = Object.keys(details) as (keyof typeof details)[];
  return ctx.db
    .insertInto('interviews')
    .values({ ...row, applicationId, sequence: 0 })
    .onConflict((conflict) =>
      conflict
        .column('applicationId')
        .doUpdateSet((eb) => ({ ...row, sequence: eb('interviews.sequence', '+', 1) }))
        .where((eb) =>
          eb.or([
            eb('interviews.response', '<>', 'accepted'),
            ...detailColumns.map((column) =>
              eb(`interviews.${column}`, 'is distinct from', eb.val(details[column])),
            ),
          ]),
        ),
    )
    .returningAll()
    .executeTakeFirst();
}

export const interviewProcedures = {
  /** Sends or replaces the invitation, and moves the application to the interview stage. */
  invite: companyProcedure
    .input(validateInput(invitationSchema.concat(idInputSchema)))
    .mutation(async ({ ctx, input: { id, ...invitation } }) => {
      await ctx.rateLimiter.consume('messages', ctx.viewer.userId);
      await runInTransaction(ctx, async (ctx) => {
        const applicant = await lockOwnApplicant(ctx, id);
        assertSeekerExists(applicant);
        if (!applicant.isContactAllowed) throw createError('FORBIDDEN', t('cannotContact'));
        if (!canInvite(applicant.stage)) throw createInvalidMoveError(applicant.stage, 'interview');
        const interview = await saveInvitation(ctx, id, invitation);
        if (!interview) return;

        if (applicant.stage !== 'interview') await changeStage(ctx, [applicant], 'interview');
        await ctx.db
          .updateTable('applications')
          .set({ noResponseDueAt: getNoResponseTime(interview.startsAt), hasNoResponse: false })
          .where('id', '=', id)
          .execute();
        await recordEvents(ctx, 'invited', [{ id }]);
        const kind = interview.sequence === 0 ? 'invitation' : 'change';
        await notify(ctx, [buildInterviewNotice(ctx, kind, { ...applicant, ...interview })]);
        await invalidateForUsers(ctx, [applicant.seekerId, ctx.viewer.userId], ['applications']);
      });
    }),

  answerInvitation: seekerProcedure
    .input(validateInput(responseInputSchema))
    .mutation(async ({ ctx, input: { id, sequence, response, note } }) => {
      await ctx.rateLimiter.consume('messages', ctx.viewer.userId);
      await runInTransaction(ctx, async (ctx) => {
        const application = await lockOwnApplication(ctx, id);
        const interview = await selectInterviews(ctx)
          .where('applicationId', '=', id)
          .where('startsAt', '>', ctx.clock.now())
          .executeTakeFirstOrThrow(() => createError('CONFLICT', t('notOpen')));
        if (interview.sequence !== sequence) throw createError('CONFLICT', t('changed'));
        if (interview.response === response && interview.responseNote === note) return;

        await ctx.db
          .updateTable('interviews')
          .set({ response, responseNote: note })
          .where('applicationId', '=', id)
          .execute();
        await recordEvents(ctx, `invitation_${response}`, [{ id }]);
        const title = t(`${response}Title`, { job: application.jobTitle });
        const summary = t(`${response}Body`, {
          name: application.fullName ?? '',
          time: formatInterviewTime(interview.startsAt),
        });
        await notify(ctx, [
          buildEmployerNotice(application, title, joinParagraphs([summary, note])),
        ]);
        await invalidateForUsers(
          ctx,
          [application.ownerUserId, ctx.viewer.userId],
          ['applications'],
        );
      });
    }),
};
