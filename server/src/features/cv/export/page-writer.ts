import { createRequire } from 'node:module';
import { COLORS } from '@portal/domain/design-tokens';
import { LINE_HEIGHT, PARAGRAPH_GAP, TEXT_STYLES, type TextStyleName } from './layout';
import { wrapText } from './wrap-text';

// Noto Sans corrupts Yoruba and Igbo letters in the text layer; DejaVu preserves them.
const { resolve } = createRequire(import.meta.url);
export const REGULAR_FONT = resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
const BOLD_FONT = resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf');

const MARGIN = 52;
const FOOTER_HEIGHT = 16;
const COLUMN_GAP = 16;
const LIST_MARKER = /^(?:[-•*–]|\d{1,2}[.)]) (?=\S)/;

/** Writes styled text down the pages of `document`. All lengths are in points. */
export class PageWriter {
  private y = MARGIN;
  private readonly width: number;
  private readonly bottom: number;

  constructor(private readonly document: PDFKit.PDFDocument) {
    this.width = document.page.width - 2 * MARGIN;
    this.bottom = document.page.height - MARGIN - FOOTER_HEIGHT;
  }

  addSpace(height: number): void {
    this.y += height;
  }

  /** Starts a new page unless `height` fits on the current one. */
  reserveSpace(height: number): void {
    if (this.y + height <= this.bottom) return;
    this.document.addPage();
    this.y = MARGIN;
  }

  drawRule(): void {
    this.document
      .moveTo(MARGIN, this.y)
      .lineTo(MARGIN + this.width, this.y)
      .lineWidth(0.75)
      .stroke(COLORS.light.border);
  }

  /** Writes each line of `text` as a paragraph. */
  writeText(text: string, style: TextStyleName): void {
    if (text === '') return;
    for (const paragraph of text.split('\n'))
      this.writeParagraph(paragraph.trim(), style, this.width);
  }

  /** Writes `title` with `date` at the right margin of its first line. */
  writeDatedTitle(title: string, style: TextStyleName, date: string): void {
    const { y } = this;
    const dateWidth = this.measureText(date, 'entryDate');
    this.writeParagraph(title, style, this.width - dateWidth - COLUMN_GAP);
    const { fontSize } = TEXT_STYLES[style];
    this.drawLine(date, 'entryDate', this.width - dateWidth, y + fontSize);
    if (title === '') this.addSpace(fontSize * LINE_HEIGHT);
  }

  /** Call last, when the page count is known. */
  writeFooters(title: string, formatPageNumber: (page: number, total: number) => string): void {
    const { count } = this.document.bufferedPageRange();
    const baseline = this.bottom + 2 * FOOTER_HEIGHT;
    const lineHeight = TEXT_STYLES.resumeTitle.fontSize * LINE_HEIGHT;
    for (let pageIndex = 0; pageIndex < count; pageIndex++) {
      this.document.switchToPage(pageIndex);
      const pageNumber = formatPageNumber(pageIndex + 1, count);
      const offset = this.width - this.measureText(pageNumber, 'pageNumber');
      this.wrapLines(title, 'resumeTitle', offset - COLUMN_GAP).forEach((line, index) =>
        this.drawLine(line, 'resumeTitle', 0, baseline + index * lineHeight),
      );
      this.drawLine(pageNumber, 'pageNumber', offset, baseline);
    }
  }

  private writeParagraph(text: string, style: TextStyleName, width: number): void {
    const { fontSize } = TEXT_STYLES[style];
    const lineHeight = fontSize * LINE_HEIGHT;
    const marker = LIST_MARKER.exec(text)?.[0] ?? '';
    const indent = this.measureText(marker, style);
    const lines = this.wrapLines(text.slice(marker.length), style, width - indent);
    const height = lines.length * lineHeight;
    if (height <= this.bottom - MARGIN) this.reserveSpace(height);
    lines.forEach((line, index) => {
      this.reserveSpace(lineHeight);
      if (index === 0) this.drawLine(marker + line, style, 0, this.y + fontSize);
      else this.drawLine(line, style, indent, this.y + fontSize);
      this.addSpace(lineHeight);
    });
    this.addSpace(PARAGRAPH_GAP);
  }

  private applyStyle(style: TextStyleName): PDFKit.PDFDocument {
    const { fontSize, isBold } = TEXT_STYLES[style];
    return this.document.font(isBold ? BOLD_FONT : REGULAR_FONT).fontSize(fontSize);
  }

  private measureText(text: string, style: TextStyleName): number {
    return this.applyStyle(style).widthOfString(text);
  }

  private wrapLines(text: string, style: TextStyleName, width: number): string[] {
    return wrapText(text, width, (word) => this.measureText(word, style));
  }

  private drawLine(text: string, style: TextStyleName, offset: number, baseline: number): void {
    this.applyStyle(style)
      .fillColor(TEXT_STYLES[style].color)
      .text(text, MARGIN + offset, baseline, { lineBreak: false, baseline: 'alphabetic' });
  }
}
