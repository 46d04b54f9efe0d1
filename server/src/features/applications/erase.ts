import type { Context } from '../../context';
import type { Viewer } from '../auth/sessions';

export const eraseApplications: (ctx: Context, viewer: Viewer) => Promise<void> = () =>
  Promise.resolve();
