import { DEMO_EMAILS } from '../../../dev/demo/accounts';
import {
  applyToJob,
  createEmployer,
  createResume,
  createSeeker,
  publishJob,
  signIn,
  uploadFile,
} from '../../../test/builders';

/**
 * Each module in ../permissions exports a function that takes the fixture, adds the rows that it
 * needs, and returns entries keyed by procedure path or by "METHOD /route/pattern":
 *
 *   allow    the callers that must pass the access checks; every other caller must be refused
 *   input    a procedure's valid input, which names rows of `seeker` or `employer`
 *   request  for a route: a function from a client to its response
 *   order    a higher value runs later, for a call that destroys what other entries use
 */
const entryModules = import.meta.glob('../permissions/*.ts', { eager: true, import: 'default' });

export async function createPermissionFixture(server) {
  const callers = {
    guest: server.guest,
    roleless: await signIn(server),
    otherSeeker: await createSeeker(server),
    otherEmployer: await createEmployer(server, { name: 'Other Company' }),
    operator: await signIn(server, DEMO_EMAILS.operator),
    employer: await createEmployer(server),
    seeker: await createSeeker(server),
  };
  const pdfKey = await uploadFile(callers.seeker, 'resume');
  const resume = await createResume(callers.seeker, { pdfKey });
  const job = await publishJob(callers.employer);
  const application = await applyToJob(callers.seeker, job.id, { resumeId: resume.id });

  const entries = {};
  for (const createEntries of Object.values(entryModules)) {
    Object.assign(
      entries,
      await createEntries({ ...callers, server, job, resume, pdfKey, application }),
    );
  }
  return { callers, entries };
}
