import { createCursorError } from '../../db/paging';

/** The position of a page's last job. */
export interface SearchCursor {
  tierIndex: number;
  publishedAt: Date;
  jobId: string;
  /** Later pages keep the first page's correction, even if a new job would change it. */
  correctedKeyword?: string;
}

export function formatCursor(cursor: SearchCursor): string {
  const { tierIndex, publishedAt, jobId, correctedKeyword = '' } = cursor;
  return [tierIndex, publishedAt.getTime(), jobId, correctedKeyword].join('_');
}

export function parseCursor(text: string): SearchCursor {
  const [, tierIndex, publishedAtMs, jobId, correctedKeyword] =
    /^(\d)_(\d{1,13})_(\d{1,18})_(.*)$/.exec(text) ?? [];
  if (!jobId) throw createCursorError();
  return {
    tierIndex: Number(tierIndex),
    publishedAt: new Date(Number(publishedAtMs)),
    jobId,
    correctedKeyword: correctedKeyword || undefined,
  };
}
