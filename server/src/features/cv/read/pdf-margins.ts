import type { PdfPage, TextRun } from './document';

/** True if `page` has the text of `run` on the same baseline, apart from a page number. */
function containsRun(page: PdfPage, run: TextRun): boolean {
  const removePageNumber = (text: string): string => text.replace(/\b\d{1,2}\b/g, '');
  return page.runs.some(
    (other) =>
      Math.abs(other.baseline - run.baseline) < 1 &&
      removePageNumber(other.text) === removePageNumber(run.text),
  );
}

/** Removes repeated footers and headers. The first header stays, because it may hold the name. */
export function removeHeadersAndFooters(pages: PdfPage[]): PdfPage[] {
  return pages.map((page, pageIndex) => {
    const baselines = page.runs.map((run) => run.baseline);
    const top = Math.min(...baselines);
    const bottom = Math.max(...baselines);
    const isHeader = (run: TextRun): boolean =>
      run.baseline === top && pages.slice(0, pageIndex).some((other) => containsRun(other, run));
    const isFooter = (run: TextRun): boolean =>
      run.baseline === bottom && pages.some((other) => other !== page && containsRun(other, run));
    return { ...page, runs: page.runs.filter((run) => !isHeader(run) && !isFooter(run)) };
  });
}
