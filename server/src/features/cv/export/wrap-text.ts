type MeasureText = (text: string) => number;

function splitLongWord(word: string, maxWidth: number, measureText: MeasureText): string[] {
  if (measureText(word) <= maxWidth) return [word];
  const chunks: string[] = [];
  let chunk = '';
  let width = 0;
  for (const character of word.match(/\P{M}\p{M}*/gu) ?? []) {
    const characterWidth = measureText(character);
    if (width + characterWidth > maxWidth) {
      chunks.push(chunk);
      chunk = '';
      width = 0;
    }
    chunk += character;
    width += characterWidth;
  }
  return [...chunks, chunk];
}

/**
 * Breaks `text` into lines at spaces. PDFKit also breaks after hyphens and slashes, where a reader
 * of the text layer cannot tell whether a space was typed.
 */
export function wrapText(text: string, maxWidth: number, measureText: MeasureText): string[] {
  const words = (text.match(/\S+/g) ?? []).flatMap((word) =>
    splitLongWord(word, maxWidth, measureText),
  );
  const spaceWidth = measureText(' ');
  const lines: string[][] = [];
  let remainingWidth = -1;
  for (const word of words) {
    const wordWidth = measureText(word);
    if (wordWidth > remainingWidth) {
      lines.push([]);
      remainingWidth = maxWidth;
    }
    lines.at(-1)?.push(word);
    remainingWidth -= wordWidth + spaceWidth;
  }
  return lines.map((line) => line.join(' '));
}
