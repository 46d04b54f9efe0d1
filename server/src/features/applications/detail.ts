import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { createNotFoundError } from '../../errors';
import type { ViewerContext } from '../auth/sessions';
import { employerStage } from '../desk/applicants';
import { findWarning } from './employer-text';
import { isInvitationInForce, isOwnApplication, selectApplications } from './queries';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
function selectApplicationDetail(ctx: ViewerContext) {
  return selectApplications(ctx)
    .select((eb) => [
      'applications.resumeSnapshot',
      'applications.coverNote',
      'applications.answers',
      jsonArrayFrom(
        eb
          .selectFrom('applicationEvents as events')
          .select(['events.type', 'events.message', 'events.createdAt'])
          .whereRef('events.applicationId', '=', 'applications.id')
          .orderBy('events.id'),
      ).as('events'),
      jsonObjectFrom(
        eb
          .selectFrom('interviews')
          .select(['sequence', 'startsAt', 'durationMinutes', 'interviews.address', 'link'])
          .select(['message', 'response', 'responseNote'])
          .whereRef('interviews.applicationId', '=', 'applications.id')
          .where(isInvitationInForce),
      ).as('interview'),
    ])
    .$if(ctx.viewer.role === 'employer', (query) =>
      query
        .leftJoin('pendingRejections', 'pendingRejections.applicationId', 'applications.id')
        .leftJoin('applicantRankings', 'applicantRankings.applicationId', 'applications.id')
        .leftJoin('applicantNotes', 'applicantNotes.applicationId', 'applications.id')
        .select([employerStage.as('employerStage'), 'fitReasons', 'applicantNotes.text as note']),
    );
}

/** Returns an application to its seeker, or to its employer with the fit and the private note. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export async function getApplicationDetail(ctx: ViewerContext, id: string) {
  const { employerStage, events, interview, ...application } = await selectApplicationDetail(ctx)
    .where(isOwnApplication(ctx.viewer, id))
    .executeTakeFirstOrThrow(() => createNotFoundError('application'));
  return {
    ...application,
    stage: employerStage ?? application.stage,
    events: events.map((event) => ({ ...event, warning: findWarning(event.message) })),
    interview: interview && {
      ...interview,
      isUpcoming: new Date(interview.startsAt) > ctx.clock.now(),
      warning: findWarning(interview.address, interview.message),
    },
  };
}
