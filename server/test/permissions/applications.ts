import { applyToJob, publishJob } from '../../../test/builders';
import { INVITATION, QUESTIONS } from '../../../test/desk-builders';
import { SEEKERS } from '../support/callers';

export default async function createEntries({ employer, seeker, job, resume, application }) {
  const { id } = application;
  const jobId = job.id;
  const screenedJob = await publishJob(employer, { questions: [QUESTIONS.licence] });
  const invited = await applyToJob(seeker, (await publishJob(employer)).id, {
    resumeId: resume.id,
  });
  await employer.api.applications.invite.mutate({ ...INVITATION, id: invited.id });

  return {
    'applications.apply': {
      allow: ['seeker'],
      input: {
        jobId: screenedJob.id,
        resumeId: resume.id,
        coverNote: 'Hello',
        answers: [{ questionId: 'licence', text: QUESTIONS.licence.text, value: 'yes' }],
      },
    },
    'applications.mine': { allow: SEEKERS },
    'applications.forJob': {
      allow: ['employer'],
      input: {
        jobId,
        sort: 'fit',
        keyword: 'excel',
        stages: ['submitted'],
        minYears: 1,
        cursor: '1_1',
      },
    },
    'applications.get': { allow: ['employer', 'seeker'], input: { id } },
    'applications.setStage': {
      allow: ['employer'],
      input: { id, stage: 'reviewed', message: 'Thank you' },
    },
    'applications.invite': {
      allow: ['employer'],
      input: { ...INVITATION, id: invited.id, link: 'meet.example.com/a' },
    },
    'applications.answerInvitation': {
      allow: ['seeker'],
      input: { id: invited.id, sequence: 0, response: 'accepted', note: 'Thank you' },
    },
    'applications.declineOffer': { allow: ['seeker'], input: { id } },
    'applications.withdraw': { allow: ['seeker'], input: { id }, order: 50 },
    'desk.summary': { allow: ['employer'], input: { jobId, mustHaves: 'met', state: 'LA' } },
    'desk.statistics': { allow: ['employer'], input: { jobId } },
    'desk.moveApplicants': {
      allow: ['employer'],
      input: { jobId, stage: 'reviewed', ids: [id], filter: { keyword: 'excel' }, upToId: id },
    },
    'desk.undoRejections': { allow: ['employer'], input: { jobId, batchId: 'expired' } },
    'desk.markViewed': { allow: ['employer'], input: { id } },
    'desk.saveNote': { allow: ['employer'], input: { id, text: 'Call on Monday' } },
    'GET /api/jobs/:id/applicants.csv': {
      allow: ['employer'],
      request: (client) => client.fetch(`/api/jobs/${jobId}/applicants.csv`),
    },
    'GET /api/applications/:id/interview.ics': {
      allow: ['seeker', 'employer'],
      request: (client) => client.fetch(`/api/applications/${invited.id}/interview.ics`),
    },
  };
}
