import type { Context } from '../../context';
import type { JobRow } from '../jobs/queries';

export function screenJob(_ctx: Context, job: JobRow): Promise<JobRow> {
  return Promise.resolve(job);
}

export const assertCanRepost: (job: JobRow) => void = () => undefined;
