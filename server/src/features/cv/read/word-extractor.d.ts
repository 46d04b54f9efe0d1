declare module 'word-extractor' {
  interface TextOptions {
    /** Replaces typographic dashes and quotes with ASCII unless false. */
    filterUnicode?: boolean;
  }

  export interface WordDocument {
    getBody(options?: TextOptions): string;
    getHeaders(options?: TextOptions & { includeFooters?: boolean }): string;
    getTextboxes(options?: TextOptions & { includeBody?: boolean }): string;
  }

  export default class WordExtractor {
    extract(content: Buffer): Promise<WordDocument>;
  }
}
