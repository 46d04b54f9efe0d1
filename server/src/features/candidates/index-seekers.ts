import type { Context } from '../../context';

export const indexSeekers: (ctx: Context, seekerIds: string[]) => Promise<void> = () =>
  Promise.resolve();
