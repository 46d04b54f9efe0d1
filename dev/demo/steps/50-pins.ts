import { getBoundsAround, getPoint } from '@portal/domain/geo';
import type { Demo } from '../demo';

const JOB_INTERVAL = 12;
const OFFSET_KM = 0.6;

/** Moves some pins off their locality's center, so that the map has single jobs beside its stacks. */
export default async function seedPins(demo: Demo): Promise<void> {
  const jobs = demo.jobs.filter((_, index) => index % JOB_INTERVAL === 0);
  for (const { id, employer, ageDays } of jobs) {
    const center = getPoint(await employer.api.jobs.get({ id }));
    if (!center) continue;
    const { north, west } = getBoundsAround(center, OFFSET_KM);
    demo.setAge(ageDays);
    await employer.api.jobs.update({ id, lat: north, lng: west });
  }
}
