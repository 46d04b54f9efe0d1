import { REJECTION_UNDO_SECONDS } from '@portal/domain/applications';
import { sendDueRejectionsTask } from '../../src/features/applications/rejections';

/** Moves the clock past the time to undo, and sends the pending rejections and their mail. */
export async function sendPendingRejections(server) {
  server.clock.advance(REJECTION_UNDO_SECONDS * 1_000);
  await server.runTask(sendDueRejectionsTask);
}

/** Returns the user's notices, oldest first. */
export async function listNotices(user) {
  return (await user.api.notices.list.query({})).items.reverse();
}

export async function listNoticeTitles(user) {
  return (await listNotices(user)).map(({ title }) => title);
}

/** Returns the user's mail without the sign-in codes. */
export function listMail(server, user) {
  return server.smtp.getMessages(user.email).filter(({ subject }) => !/^\d{6}/.test(subject));
}

export function getApplication(user, id) {
  return user.api.applications.get.query({ id });
}

export async function listApplicantIds({ employer, jobId }, input = {}) {
  const { items } = await employer.api.applications.forJob.query({ jobId, ...input });
  return items.map(({ id }) => id);
}

export function setStage({ employer, id }, stage, message?) {
  return employer.api.applications.setStage.mutate({ id, stage, message });
}

export async function getStageCounts({ employer, jobId }, filter = {}) {
  return (await employer.api.desk.summary.query({ jobId, ...filter })).stageCounts;
}
