import { formatInterviewTime } from '@portal/domain/interviews';
import { defineStrings } from '@portal/domain/strings';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Interviews } from '../../db/types';
import type { NewNotice } from '../notices/notify';
import { serializeEvent } from './calendar';
import { findWarning, joinParagraphs } from './employer-text';
import type { LockedApplication } from './queries';

const t = defineStrings('interviewNotices', {
  invitationTitle: 'Interview invitation: {{job}}',
  invitationBody:
    '{{company}} invites you to an interview. Open your application to accept, decline or ask for another time.',
  changeTitle: 'Interview changed: {{job}}',
  changeBody: '{{company}} has changed your interview. Open your application to answer again.',
  reminderTitle: 'Interview reminder: {{job}}',
  reminderBody: 'Your interview with {{company}} is coming up. Good luck!',
  time: 'When: {{time}}',
  address: 'Where: {{address}}',
  link: 'Link: {{link}}',
  message: '{{company}} wrote:\n{{message}}',
  eventTitle: 'Interview: {{job}}, {{company}}',
});

type Interview = Selectable<Interviews> &
  Pick<LockedApplication, 'jobTitle' | 'companyName' | 'seekerId' | 'ownerUserId'>;

function describeInterview(interview: Interview): string {
  const { startsAt, address, link, message, companyName: company } = interview;
  return joinParagraphs([
    findWarning(address, message),
    t('time', { time: formatInterviewTime(startsAt) }),
    address && t('address', { address }),
    link && t('link', { link }),
    message && t('message', { company, message }),
  ]);
}

export function createCalendarEvent(ctx: Context, interview: Interview): string {
  return serializeEvent(ctx, interview, {
    method: 'PUBLISH',
    status: 'CONFIRMED',
    title: t('eventTitle', { job: interview.jobTitle, company: interview.companyName }),
    location: interview.address || (interview.link ?? undefined),
    description: describeInterview(interview),
  });
}

export function buildInterviewNotice(
  ctx: Context,
  kind: 'invitation' | 'change' | 'reminder',
  interview: Interview,
): NewNotice {
  return {
    userId: interview.seekerId,
    aboutUserId: interview.ownerUserId,
    category: kind === 'reminder' ? 'reminders' : 'applications',
    title: t(`${kind}Title`, { job: interview.jobTitle }),
    body: joinParagraphs([
      t(`${kind}Body`, { company: interview.companyName }),
      describeInterview(interview),
    ]),
    path: `/applications/${interview.applicationId}`,
    calendarEvent: kind === 'reminder' ? undefined : createCalendarEvent(ctx, interview),
  };
}
