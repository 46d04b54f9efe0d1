import type { Context } from '../../context';

export const getResponseRate: (ctx: Context, companyId: string) => Promise<null> = () =>
  Promise.resolve(null);
