import type { Context } from '../../context';

export const indexJobs: (ctx: Context, jobIds: string[]) => Promise<void> = () => Promise.resolve();
