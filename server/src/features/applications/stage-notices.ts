import { fillMessageTemplate, type EmployerStage } from '@portal/domain/applications';
import { defineStrings } from '@portal/domain/strings';
import type { NewNotice } from '../notices/notify';
import { findWarning, joinParagraphs } from './employer-text';
import type { LockedApplication } from './queries';

const t = defineStrings('stageNotices', {
  reviewedTitle: 'Reviewed: {{job}}',
  reviewedBody: '{{company}} has read your application and has not decided yet.',
  shortlistedTitle: 'Shortlisted: {{job}}',
  shortlistedBody:
    'Good news: {{company}} has put you on its shortlist. We will tell you the next step.',
  interviewTitle: 'Interview: {{job}}',
  interviewBody: '{{company}} would like to interview you. Watch for the time and place.',
  offeredTitle: 'Job offer: {{job}}',
  offeredBody:
    'Congratulations! {{company}} is offering you the job. Ask for the terms in writing before you leave any other work.',
  hiredTitle: 'Hired: {{job}}',
  hiredBody: 'Congratulations on your new job with {{company}}. We wish you every success.',
  rejectedTitle: 'An answer to your application: {{job}}',
  rejectedBody:
    '{{company}} has decided not to go further with your application. We know that this is hard to hear. Your resume is ready for the next job.',
  interviewCancelled: 'If you have an interview ahead for this job, it is cancelled.',
  messageHeading: '{{company}} wrote:',
});

interface Recipient extends LockedApplication {
  message: string | null;
  /** The cancellation of an upcoming interview. */
  calendarEvent: string | undefined;
}

/**
 * Returns a function that builds the notice for each applicant of one move. The shared text is
 * translated and screened once, because a move can have thousands of applicants.
 */
export function createStageNoticeBuilder(
  { jobTitle: job, companyName: company }: LockedApplication,
  stage: EmployerStage,
  messageTemplate: string,
): (application: Recipient) => NewNotice {
  const title = t(`${stage}Title`, { job });
  const summary = t(`${stage}Body`, { company });
  const messageHeading = joinParagraphs([
    findWarning(fillMessageTemplate(messageTemplate, { name: '', job, company })),
    t('messageHeading', { company }),
  ]);
  // An interview that was arranged outside the app has no calendar event.
  const isInterviewCancelled = (application: Recipient): boolean =>
    application.calendarEvent !== undefined ||
    (stage === 'rejected' && application.stage === 'interview');
  return (application) => ({
    userId: application.seekerId,
    aboutUserId: application.ownerUserId,
    category: 'applications',
    title,
    body: joinParagraphs([
      summary,
      isInterviewCancelled(application) && t('interviewCancelled'),
      application.message && `${messageHeading}\n${application.message}`,
    ]),
    path: `/applications/${application.id}`,
    calendarEvent: application.calendarEvent,
  });
}

/** Builds a notice that tells the employer what an applicant did. */
export function buildEmployerNotice(
  application: LockedApplication,
  title: string,
  body: string,
): NewNotice {
  return {
    userId: application.ownerUserId,
    aboutUserId: application.seekerId,
    category: 'applications',
    title,
    body,
    path: `/employer/applicants/${application.id}`,
  };
}
