import type { Demo } from '../demo';

export default async function seedFavourites(demo: Demo): Promise<void> {
  const [seeker] = demo.seekers;
  const [employer] = demo.employers;
  if (!seeker || !employer) return;
  demo.setAge(0);
  const closedJobs = (await employer.api.jobs.mine({ status: 'closed' })).items;
  const openJobs = demo.jobs
    .filter(({ role }) => role.discipline === seeker.role.discipline)
    .slice(0, 3);
  const applications = (await seeker.api.applications.mine({})).items.slice(1, 3);
  for (const jobId of [
    ...[...openJobs, ...closedJobs].map(({ id }) => id),
    ...applications.map((application) => application.jobId),
  ]) {
    await seeker.api.favourites.set({ jobId, isFavourite: true });
  }
}
