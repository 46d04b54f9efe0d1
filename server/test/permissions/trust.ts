import {
  createEmployer,
  createSeeker,
  PDF_CONTENT,
  postFile,
  publishJob,
  applyToJob,
} from '../../../test/builders';
import { reportJob, requestVerification } from '../../../test/trust-builders';
import { EMPLOYERS, EVERYONE, SEEKERS } from '../support/callers';

export default async function createEntries({ server, employer, seeker }) {
  const suspect = await createEmployer(server, { name: 'Suspect Ventures' });
  const job = await publishJob(suspect);
  const report = await reportJob(await createSeeker(server), job.id);
  const request = await requestVerification(suspect);
  const { certificateKey } = await requestVerification(employer);

  const { id: applicationId } = await applyToJob(seeker, (await publishJob(employer)).id);
  await employer.api.applications.setStage.mutate({ id: applicationId, stage: 'interview' });
  const message = await employer.api.messages.send.mutate({ applicationId, body: 'Hello' });

  const operatorOnly = (input?) => ({ allow: ['operator'], input });
  const reason = 'Checked.';
  return {
    'trust.contact': { allow: EVERYONE },
    'trust.report': {
      allow: ['seeker'],
      input: { target: 'message', targetId: message.id, reason: 'other', details: 'Rude' },
    },
    'trust.isPaymentQuestionOpen': { allow: SEEKERS, input: { applicationId } },
    'trust.answerPaymentQuestion': {
      allow: ['seeker'],
      input: { applicationId, wasAskedToPay: false },
    },
    'verification.mine': { allow: EMPLOYERS },
    'verification.request': { allow: EMPLOYERS, input: { cacNumber: 'RC1', certificateKey } },
    'POST /api/files/certificate': {
      allow: EMPLOYERS,
      request: (client) => postFile(client, '/api/files/certificate', PDF_CONTENT),
    },
    'GET /api/files/certificate/:key': {
      allow: ['operator', 'employer'],
      request: (client) => client.fetch(`/api/files/certificate/${certificateKey}`),
    },
    'operator.queue': operatorOnly(),
    'operator.log': operatorOnly(),
    'operator.lookUp': operatorOnly({ text: 'suspect' }),
    'operator.companyJobs': operatorOnly({ companyId: suspect.companyId }),
    'operator.dismissReport': operatorOnly(report),
    'operator.decideVerification': operatorOnly({ id: request.id, isApproved: true, reason }),
    'operator.takeDownJob': operatorOnly({ id: job.id, reason }),
    'operator.releaseJob': operatorOnly({ id: job.id, reason }),
    'operator.suspendAccount': operatorOnly({ id: suspect.id, reason }),
    'operator.restoreAccount': operatorOnly({ id: suspect.id, reason }),
    'operator.addressBlock': operatorOnly({ email: suspect.email }),
    'operator.unblockAddress': operatorOnly({ id: '1', reason }),
    'operator.markFraud': operatorOnly({ id: suspect.companyId, reason }),
    'operator.restoreCompany': operatorOnly({ id: suspect.companyId, reason }),
  };
}
