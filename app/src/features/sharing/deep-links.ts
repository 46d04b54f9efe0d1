import { parsePagePath, type ListFilter } from '@portal/domain/page-paths';
import { getSearchPath } from '@portal/domain/search';
import { SERVER_URL } from '@/platform/server';

function findScreenPath({ pathname, searchParams }: URL): string | null {
  const address = parsePagePath(pathname);
  if (!address) return null;
  if (address.type !== 'list')
    return address.type === 'job' ? `/jobs/${address.id}` : `/companies/${address.id}`;
  const { keyword, state, discipline }: ListFilter & { keyword?: string } = {
    ...address.filter,
    ...Object.fromEntries(searchParams),
  };
  return getSearchPath({ keyword, state, disciplines: discipline && [discipline] });
}

/** Maps the URL of a light page to the screen with the same content. Other links are unchanged. */
export function redirectSystemPath({ path }: { path: string }): string {
  try {
    return findScreenPath(new URL(path, SERVER_URL)) ?? path;
  } catch {
    // Any app can send a malformed URL, and an error thrown here would crash this one.
    return path;
  }
}
