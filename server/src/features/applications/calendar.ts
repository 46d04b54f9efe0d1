import { defineStrings, PRODUCT_NAME } from '@portal/domain/strings';
import { createEvent, type EventAttributes } from 'ics';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import type { Interviews } from '../../db/types';
import type { LockedApplication } from './queries';

const t = defineStrings('calendar', { cancelledTitle: 'Interview cancelled' });

type EventDetails = Pick<
  EventAttributes,
  'method' | 'status' | 'title' | 'location' | 'description'
>;

/**
 * Returns an iCalendar document. By RFC 5546, one with the same UID and ORGANIZER and a higher
 * SEQUENCE replaces or cancels the earlier event.
 */
export function serializeEvent(
  ctx: Context,
  interview: Selectable<Interviews>,
  details: EventDetails,
): string {
  const { hostname } = new URL(ctx.settings.publicUrl);
  const { value, error } = createEvent({
    ...details,
    productId: PRODUCT_NAME,
    uid: `interview.${interview.applicationId}@${hostname}`,
    organizer: { name: PRODUCT_NAME, email: `no-reply@${hostname}` },
    sequence: interview.sequence,
    start: interview.startsAt.getTime(),
    duration: { minutes: interview.durationMinutes },
  });
  if (!value) throw new Error('Cannot create the calendar event', { cause: error });
  return value;
}

/** Increments the sequence of each upcoming interview of `applications`, and returns those. */
export async function incrementSequences(
  ctx: Context,
  applications: LockedApplication[],
): Promise<(LockedApplication & Selectable<Interviews>)[]> {
  const ids = applications.filter(({ stage }) => stage === 'interview').map(({ id }) => id);
  if (ids.length === 0) return [];
  const interviews = await ctx.db
    .updateTable('interviews')
    .set((eb) => ({ sequence: eb('sequence', '+', 1) }))
    .where(isAnyOf('applicationId', ids))
    .where('startsAt', '>', ctx.clock.now())
    .returningAll()
    .execute();
  const interviewsById = new Map(interviews.map((row) => [row.applicationId, row]));
  return applications.flatMap((application) => {
    const interview = interviewsById.get(application.id);
    return interview ? { ...application, ...interview } : [];
  });
}

/**
 * Returns a cancellation for each upcoming interview of `applications`, keyed by application id.
 * It holds no user's text, so it can be sent after contact has ended or an account is deleted.
 */
export async function cancelCalendarEvents(
  ctx: Context,
  applications: LockedApplication[],
): Promise<Map<string, string>> {
  const interviews = await incrementSequences(ctx, applications);
  const details = { method: 'CANCEL', status: 'CANCELLED', title: t('cancelledTitle') } as const;
  return new Map(
    interviews.map((interview) => [interview.id, serializeEvent(ctx, interview, details)]),
  );
}
