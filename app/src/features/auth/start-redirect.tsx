import { useIsRestoring } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { getSignInHref, readPendingSignIn } from './pending-sign-in';
import { getHomeHref, useAccountQuery } from './session';

/** Resumes an unfinished sign-in, or opens the role's home screen. */
export function StartRedirect(): ReactNode {
  const isRestoring = useIsRestoring();
  const { data: account = null, isLoading } = useAccountQuery();
  if (isRestoring || isLoading) return null;
  const pending = readPendingSignIn();
  const isUnfinished = account ? account.name === '' : pending !== null;
  return <Redirect href={isUnfinished ? getSignInHref(pending?.nextPath) : getHomeHref(account)} />;
}
