import { parseKeyword, type KeywordPart } from '@portal/domain/terms';
import { sql, type RawBuilder } from 'kysely';
import { formatTermQuery } from '../../db/text-search';
import type { TermColumn } from './job-terms';
import { getOccupationParts } from './occupations';

/** A condition on the `job_search` table. */
export type Condition = RawBuilder<boolean>;

/** A keyword in quotation marks is not corrected, and any of its words may match anywhere. */
export function isQuoted(keyword: string): boolean {
  return /["“]/.test(keyword);
}

/** The condition that `column` has every part, the last of which may be half-typed. */
export function hasTermsOrPrefix(column: TermColumn, parts: KeywordPart[]): Condition {
  return sql`${sql.raw(column)} @@ ${formatTermQuery(parts)}::tsquery`;
}

export function hasTerms(column: TermColumn, parts: KeywordPart[]): Condition {
  return hasTermsOrPrefix(
    column,
    parts.map((part) => ({ ...part, prefix: undefined })),
  );
}

/** A half-typed word matches in the summary only: descriptions have a word for almost any prefix. */
export function hasTermsAnywhere(parts: KeywordPart[]): Condition {
  const hasWholeWords = hasTerms('all_terms', parts);
  if (!parts.at(-1)?.prefix) return hasWholeWords;
  return sql`(${hasTermsOrPrefix('summary_terms', parts)} or ${hasWholeWords})`;
}

/** Returns the tiers in which some word matches only the description. */
function buildDescriptionTiers(parts: KeywordPart[], summaryParts: KeywordPart[]): Condition[] {
  if (summaryParts.length === parts.length) return [];
  const isMatch = hasTermsAnywhere(parts);
  if (summaryParts.length > 0)
    return [sql`(${hasTermsOrPrefix('summary_terms', summaryParts)} and ${isMatch})`];
  if (parts.length === 1) return [isMatch];
  const anyPart = { words: [], alternatives: parts.flatMap((part) => part.alternatives) };
  const isPartlyInTitle: Condition = sql`(${hasTermsOrPrefix('summary_terms', parts)}
    or ${hasTerms('title_terms', [anyPart])} and ${hasTerms('all_terms', parts)})`;
  return [isPartlyInTitle, isMatch];
}

/** Returns the relevance tiers, best first. Each includes those before it; the last is every match. */
export function buildTiers(keyword = ''): Condition[] {
  const parts = parseKeyword(keyword);
  if (parts.length === 0) return [sql`true`];
  return [
    hasTerms('primary_terms', parts),
    ...(parts.at(-1)?.prefix ? [hasTermsOrPrefix('primary_terms', parts)] : []),
    hasTermsOrPrefix('summary_terms', parts),
    ...buildDescriptionTiers(parts, isQuoted(keyword) ? [] : getOccupationParts(parts)),
  ];
}
