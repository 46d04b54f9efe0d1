import type { Context } from '../../context';
import type { JobRow } from '../jobs/queries';

export function locateJob(_ctx: Context, _previous: JobRow, job: JobRow): Promise<JobRow> {
  return Promise.resolve(job);
}
