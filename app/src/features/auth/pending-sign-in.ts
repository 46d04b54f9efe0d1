import { MINUTE_MS } from '@portal/domain/dates';
import { SIGN_IN_LIMITS } from '@portal/domain/limits';
import type { Href } from 'expo-router';
import { storage } from '@/platform/storage';

const STORAGE_KEY = 'pending-sign-in';

/** A sign-in that awaits its code. It is stored, since Android may kill the app while the user reads the mail. */
interface PendingSignIn {
  email: string;
  nextPath?: string;
  sentAt: number;
}

export function getSignInHref(nextPath: string | undefined): Href {
  return { pathname: '/sign-in', params: nextPath ? { next: nextPath } : {} };
}

export function savePendingSignIn(email: string, nextPath: string | undefined): void {
  storage.setItem(STORAGE_KEY, JSON.stringify({ email, nextPath, sentAt: Date.now() }));
}

export function clearPendingSignIn(): void {
  storage.removeItem(STORAGE_KEY);
}

export function readPendingSignIn(): PendingSignIn | null {
  const pending = JSON.parse(storage.getItem(STORAGE_KEY) ?? 'null') as PendingSignIn | null;
  return pending && Date.now() - pending.sentAt < SIGN_IN_LIMITS.codeLifetimeMinutes * MINUTE_MS
    ? pending
    : null;
}
