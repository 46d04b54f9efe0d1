import type { Demo } from '../demo';

export default async function seedFavourites(demo: Demo): Promise<void> {
  const [seeker] = demo.seekers;
  const [employer] = demo.employers;
  if (!seeker || !employer) return;
  demo.setAge(0);
  // The desk step closes this job.
  const closedJobs = demo.jobs.filter((job) => job.employer === employer).slice(0, 1);
  const openJobs = demo.jobs
    .filter(({ role }) => role.discipline === seeker.role.discipline)
    .slice(-3);
  const applications = (await seeker.api.applications.mine({})).items.slice(1, 3);
  for (const jobId of [
    ...[...openJobs, ...closedJobs].map(({ id }) => id),
    ...applications.map((application) => application.jobId),
  ]) {
    await seeker.api.favourites.set({ jobId, isFavourite: true });
  }
}
