import { createCursorError } from '../../db/paging';

/** The position of a page's last job. */
export interface SearchCursor {
  tierIndex: number;
  publishedAt: Date;
  jobId: string;
  /** From the first page's count. It selects the query plan. */
  hasFewMatches: boolean;
  /** Later pages keep the first page's correction, even if a new job would change it. */
  correctedKeyword?: string;
}

export function formatCursor(cursor: SearchCursor): string {
  const { tierIndex, publishedAt, jobId, hasFewMatches, correctedKeyword = '' } = cursor;
  return [tierIndex, publishedAt.getTime(), jobId, Number(hasFewMatches), correctedKeyword].join(
    '_',
  );
}

export function parseCursor(text: string): SearchCursor {
  const [, tierIndex, publishedAtMs, jobId, fewMatchesFlag, correctedKeyword] =
    /^(\d)_(\d{1,13})_(\d{1,18})_([01])_(.*)$/.exec(text) ?? [];
  if (!jobId) throw createCursorError();
  return {
    tierIndex: Number(tierIndex),
    publishedAt: new Date(Number(publishedAtMs)),
    jobId,
    hasFewMatches: fewMatchesFlag === '1',
    correctedKeyword: correctedKeyword || undefined,
  };
}
