import WordExtractor from 'word-extractor';
import { getHeadingKind } from '../parse/headings';
import type { Line } from './document';
import { createLines } from './lines';

const KEEP_UNICODE = { filterUnicode: false };

/** A node of the tree that mammoth passes to `transformDocument`. */
interface DocxNode {
  type: string;
  children?: DocxNode[];
  value?: string;
  styleName?: string | null;
  numbering?: object | null;
  isBold?: boolean;
  fontSize?: number | null;
}

function getText(node: DocxNode): string {
  if (node.type === 'tab') return '\t';
  if (node.type === 'break') return '\n';
  return node.value ?? node.children?.map(getText).join('') ?? '';
}

function convertParagraph(paragraph: DocxNode): Line[] {
  const firstRun = paragraph.children?.find((run) => /\p{L}/u.test(getText(run)));
  const styleName = paragraph.styleName ?? '';
  return createLines(getText(paragraph), {
    isListItem: Boolean(paragraph.numbering) || /^list (bullet|number)/i.test(styleName),
    fontSize: firstRun?.fontSize ?? 0,
    fontKey: `${styleName}:${firstRun?.isBold ? 'bold' : 'regular'}`,
  });
}

function markColumnStart(lines: Line[], cellIndex: number, cells: Line[][]): Line[] {
  const followsColumn = (cells[cellIndex - 1]?.length ?? 0) > 1;
  return lines.map((line, index) => ({ ...line, startsColumn: followsColumn && index === 0 }));
}

/** The first lines of a row's cells become one line. A cell that holds a section is a page column. */
function convertTableRow(row: DocxNode): Line[] {
  const cells = (row.children ?? []).map(convertNode);
  const isPageLayout = cells.some(
    (lines) => lines.length > 1 && lines.some((line) => getHeadingKind(line.text)),
  );
  const firstLines = cells.flatMap((lines) => lines.slice(0, 1));
  const [firstLine] = firstLines;
  if (isPageLayout || !firstLine) return cells.flatMap(markColumnStart);
  return [
    { ...firstLine, text: firstLines.map((line) => line.text).join('\t') },
    ...cells.flatMap((lines) => lines.slice(1)),
  ];
}

function convertNode(node: DocxNode): Line[] {
  if (node.type === 'paragraph') return convertParagraph(node);
  if (node.type === 'tableRow') return convertTableRow(node);
  return node.children?.flatMap(convertNode) ?? [];
}

/** Returns the page header, its text boxes and the body, each as its own list of lines. */
export async function readDocx(content: Buffer): Promise<Line[][]> {
  // Loaded here so that reading another format does not wait for it.
  const { default: mammoth } = await import('mammoth');
  let body: Line[] = [];
  await mammoth.convertToHtml(
    { buffer: content },
    {
      transformDocument: (root: DocxNode) => {
        body = convertNode(root);
        return { ...root, children: [] };
      },
    },
  );
  // mammoth skips page headers, where templates put the name and the sidebar.
  const document = await new WordExtractor().extract(content);
  return [
    createLines(document.getHeaders({ ...KEEP_UNICODE, includeFooters: false })),
    createLines(document.getTextboxes({ ...KEEP_UNICODE, includeBody: false })),
    body,
  ];
}

/** Returns the page header, the text boxes and the body, each as its own list of lines. */
export async function readDoc(content: Buffer): Promise<Line[][]> {
  const document = await new WordExtractor().extract(content);
  return [
    createLines(document.getHeaders({ ...KEEP_UNICODE, includeFooters: false })),
    createLines(document.getTextboxes(KEEP_UNICODE)),
    createLines(document.getBody(KEEP_UNICODE)),
  ];
}
