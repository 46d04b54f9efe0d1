/** One paragraph or table row of a document. */
export interface Line {
  /** A tab separates cells, and text that stands apart on one row. A list marker is removed. */
  text: string;
  isListItem: boolean;
  /** The size of the first text in points, or 0 if the format does not give it. */
  fontSize: number;
  /** An opaque key that is equal for lines that start in the same font and weight. */
  fontKey: string;
  /** True for the first line beside a sidebar, which does not continue the sidebar's last section. */
  startsColumn?: boolean;
}

/** Adjacent text on one baseline of a PDF page. Lengths are points from the top left corner. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  fontKey: string;
  lastFontKey: string;
}

export interface PdfPage {
  width: number;
  /** In the order of the content stream. */
  runs: TextRun[];
}
