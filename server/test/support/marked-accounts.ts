import sharp from 'sharp';
import {
  COMPANY,
  JOB,
  PDF_CONTENT,
  publishJob,
  RESUME,
  signIn,
  uploadFile,
} from '../../../test/builders';
import { INVITATION } from '../../../test/desk-builders';
import { TASKS } from '../../src/tasks';

function uploadMarkedPdf(user, kind, marker) {
  return uploadFile(user, kind, Buffer.concat([PDF_CONTENT, Buffer.from(marker)]), `${marker}.pdf`);
}

async function createMarkedUser(server, role, marker) {
  const user = await signIn(server, `${marker}@example.com`);
  await user.api.auth.chooseRole.mutate({ role });
  await user.api.auth.sendCode.mutate({ email: user.email });
  await user.api.notices.registerDevice.mutate({ token: `ExponentPushToken[${marker}]` });
  return user;
}

async function createMarkedEmployer(server, operator, marker) {
  const employer = await createMarkedUser(server, 'employer', marker);
  const logo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
  const logoKey = await uploadFile(employer, 'logo', logo, `${marker}.png`);
  const company = await employer.api.companies.save.mutate({
    ...COMPANY,
    logoKey,
    name: marker,
    city: marker,
    address: marker,
    website: `${marker}.example.com`,
  });
  const request = await employer.api.verification.request.mutate({
    cacNumber: 'RC123',
    certificateKey: await uploadMarkedPdf(employer, 'certificate', marker),
  });
  await operator.api.operator.decideVerification.mutate({
    id: request.id,
    isApproved: true,
    reason: 'Checked.',
  });

  const fields = {
    title: marker,
    city: marker,
    address: marker,
    lat: 6.6,
    lng: 3.35,
    description: `${JOB.description} ${marker}`,
    requirements: marker,
    questions: [
      { id: 'free', type: 'text', text: marker },
      {
        id: 'choice',
        type: 'choice',
        text: marker,
        options: [marker, 'Other'],
        isMustHave: true,
        expectedAnswers: [marker],
      },
    ],
  };
  await employer.api.jobs.create.mutate(fields);
  await publishJob(employer, { ...fields, requirements: `Pay the ${marker} fee.` });
  await employer.api.savedSearches.create.mutate({
    name: marker,
    criteria: { keyword: marker, skills: [marker] },
  });
  return {
    ...employer,
    logoKey,
    companyId: company.id,
    jobId: (await publishJob(employer, fields)).id,
  };
}

async function createMarkedSeeker(server, marker) {
  const seeker = await createMarkedUser(server, 'seeker', marker);
  await seeker.api.profiles.save.mutate({
    fullName: marker,
    headline: marker,
    city: marker,
    phone: '0809 876 5432',
    openToWork: true,
  });
  await uploadMarkedPdf(seeker, 'resume', marker);
  const resume = await seeker.api.resumes.create.mutate({
    title: marker,
    summary: `${RESUME.summary} ${marker}`,
    experience: [{ employer: marker, role: marker, details: marker }],
    education: [{ school: marker, qualification: marker }],
    skills: [...RESUME.skills, marker],
    certifications: [marker],
    pdfKey: await uploadMarkedPdf(seeker, 'resume', marker),
  });
  await seeker.api.alerts.save.mutate({
    criteria: { keyword: marker, city: marker },
    frequency: 'daily',
  });
  await seeker.api.alerts.save.mutate({ criteria: { state: 'LA' }, frequency: 'instant' });
  return { ...seeker, resumeId: resume.id };
}

/** Creates a seeker and an employer who type their marker into every field and use every feature together. */
export async function createMarkedAccounts(server, operator, { seekerMarker, employerMarker }) {
  const seeker = await createMarkedSeeker(server, seekerMarker);
  server.clock.advance(1_000);
  const employer = await createMarkedEmployer(server, operator, employerMarker);
  const { jobId, companyId } = employer;

  await employer.api.candidates.get.query({ id: seeker.id });
  const { conversationId, id: employerMessageId } = await employer.api.messages.send.mutate({
    seekerId: seeker.id,
    body: employerMarker,
  });
  const { id: seekerMessageId } = await seeker.api.messages.send.mutate({
    conversationId,
    body: seekerMarker,
  });
  await seeker.api.messages.setDetailsShared.mutate({ conversationId, isShared: true });

  await seeker.api.favourites.set.mutate({ jobId, isFavourite: true });
  const answers = [
    { questionId: 'free', value: seekerMarker },
    { questionId: 'choice', value: employerMarker },
  ];
  const { id } = await seeker.api['applications.apply'].mutate({
    jobId,
    resumeId: seeker.resumeId,
    coverNote: seekerMarker,
    answers,
  });
  await seeker.api.messages.send.mutate({ applicationId: id, body: seekerMarker });
  await employer.api.desk.saveNote.mutate({ id, text: `${employerMarker} on ${seekerMarker}` });
  await employer.api.applications.setStage.mutate({
    id,
    stage: 'shortlisted',
    message: `Dear ${seekerMarker}, ${employerMarker}`,
  });
  await employer.api.applications.invite.mutate({
    ...INVITATION,
    id,
    address: employerMarker,
    message: employerMarker,
  });
  await seeker.api.applications.answerInvitation.mutate({
    id,
    sequence: 0,
    response: 'reschedule',
    note: seekerMarker,
  });
  await seeker.api.privacy.setHidden.mutate({ companyId, isHidden: true });

  server.clock.set('2027-03-11T09:00:00Z');
  for (const task of TASKS.filter(({ cron }) => cron)) await server.runTask(task);
  await employer.api.applications.setStage.mutate({
    id,
    stage: 'rejected',
    message: `Sorry ${seekerMarker}, ${employerMarker}`,
  });
  return { seeker, employer, applicationId: id, seekerMessageId, employerMessageId };
}
