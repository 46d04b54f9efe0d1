import { api, SKIP_INVALIDATION } from '@/api/client';
import { savePendingSignIn } from './pending-sign-in';
import { getDeviceId } from './session';

export async function requestCode(email: string, nextPath: string | undefined): Promise<void> {
  await api.auth.sendCode.mutate({ email, deviceId: getDeviceId() }, SKIP_INVALIDATION);
  savePendingSignIn(email, nextPath);
}
