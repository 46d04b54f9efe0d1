import { extractTerms, parseKeyword, type KeywordPart } from '@portal/domain/terms';
import { sql, type RawBuilder } from 'kysely';

// Keeps a vector of the longest terms under PostgreSQL's limit of 1 MB.
const MAX_TERM_COUNT = 6_000;

/** A term has no quote or backslash, so it needs no escaping. */
function quoteTerm(term: string): string {
  return `'${term}'`;
}

export function formatTerms(terms: string[]): string {
  return [...new Set(terms)].slice(0, MAX_TERM_COUNT).map(quoteTerm).join(' ');
}

/** Returns the value for a tsvector column that indexes `texts`. PostgreSQL's parser is not used. */
export function formatTermVector(texts: (string | null | undefined)[]): string {
  return formatTerms(texts.flatMap((text) => extractTerms(text ?? '')));
}

/** Returns the text of a tsquery that requires every one of `parts`. */
export function formatTermQuery(parts: KeywordPart[]): string {
  return parts
    .map(({ alternatives, prefix }) => {
      const operands = alternatives
        .filter((terms) => terms.join() !== prefix)
        .map((terms) => terms.map(quoteTerm).join(' & '));
      if (prefix) operands.push(`${quoteTerm(prefix)}:*`);
      return `(${operands.join(' | ')})`;
    })
    .join(' & ');
}

/** The condition that the tsvector `column` has every word of `keyword`. True if it has no word. */
export function matchesKeyword(column: string, keyword: string | undefined): RawBuilder<boolean> {
  const parts = parseKeyword(keyword ?? '');
  if (parts.length === 0) return sql`true`;
  return sql`${sql.ref(column)} @@ ${formatTermQuery(parts)}::tsquery`;
}
