import type { StateCode } from '@portal/domain/states';
import { getTerm, parseKeyword, type KeywordPart } from '@portal/domain/terms';
import { sql, type RawBuilder } from 'kysely';
import { formatTermQuery } from '../../db/text-search';
import type { Geocoder } from '../../services/geocoder';
import type { TermColumn } from './job-terms';
import { getRoleTerm, getWorkParts, isOccupation, isWorkWord } from './occupations';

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

/** IS TRUE makes each of `checks` a filter, so that only the more selective `condition` uses an index. */
function narrowCondition(condition: Condition, checks: Condition[]): Condition {
  return sql`(${sql.join([condition, ...checks.map((check) => sql`(${check}) is true`)], sql` and `)})`;
}

/** Returns the tiers in which some word matches only the description. */
function buildDescriptionTiers(parts: KeywordPart[], workParts: KeywordPart[]): Condition[] {
  const isMatch = hasTermsAnywhere(parts);
  if (workParts.length > 0)
    return [narrowCondition(isMatch, [hasTermsOrPrefix('summary_terms', workParts)])];
  if (parts.length === 1) return [isMatch];
  const anyPart = { words: [], alternatives: parts.flatMap((part) => part.alternatives) };
  const isPartlyInTitle: Condition = sql`(${hasTermsOrPrefix('summary_terms', parts)}
    or ${hasTerms('title_terms', [anyPart])} and ${hasTerms('all_terms', parts)})`;
  return [isPartlyInTitle, isMatch];
}

/** Returns the states that have a place with the name of `part`. */
function getPlaceStates(geocoder: Geocoder, part: KeywordPart): StateCode[] {
  return geocoder.getPlacesByName(part.words.join(' ')).map(({ state }) => state);
}

/** A place in a description counts only in the job's own states: it may be the head office. */
function buildPlaceConditions(geocoder: Geocoder, parts: KeywordPart[]): Condition[] {
  return parts.flatMap((part) => {
    const states = getPlaceStates(geocoder, part);
    if (states.length === 0) return [];
    return sql<boolean>`(states && ${states} or ${hasTermsOrPrefix('summary_terms', [part])})`;
  });
}

/** Returns the tiers in which every word is in the title or the place. */
function buildTitleTiers(geocoder: Geocoder, parts: KeywordPart[]): Condition[] {
  const roleParts = parts.filter((part) => getPlaceStates(geocoder, part).length === 0);
  const isRole = roleParts.some(isOccupation);
  const wholeRoles = isRole ? [[getRoleTerm(roleParts)]] : [];
  // A title is also indexed by each pair of adjacent words, joined.
  const words = roleParts.flatMap((part) => part.words);
  const pairs = words.slice(1).map((word, index) => [getTerm(`${words[index]}${word}`)]);
  const hasAnyOf = (alternatives: string[][]): Condition =>
    hasTerms('primary_terms', [...parts, { words: [], alternatives }]);
  return [
    ...(isRole ? [hasAnyOf(wholeRoles)] : []),
    ...(roleParts.length > 1 ? [hasAnyOf([...wholeRoles, ...pairs])] : []),
    hasTerms('primary_terms', parts),
    ...(parts.at(-1)?.prefix ? [hasTermsOrPrefix('primary_terms', parts)] : []),
  ];
}

/** Returns the relevance tiers, best first. Each includes those before it; the last is every match. */
export function buildTiers(geocoder: Geocoder, keyword = ''): Condition[] {
  // An occupation is not half-typed: "mechanic" is not the start of "mechanical".
  const parts = parseKeyword(keyword).map((part) =>
    isOccupation(part) ? { ...part, prefix: undefined } : part,
  );
  if (parts.length === 0) return [sql`true`];
  const titleTiers = buildTitleTiers(geocoder, parts);
  const isInSummary = hasTermsOrPrefix('summary_terms', parts);
  const workParts = isQuoted(keyword) ? [] : getWorkParts(parts);
  if (workParts.length < parts.length) {
    const placeConditions = isQuoted(keyword) ? [] : buildPlaceConditions(geocoder, parts);
    const descriptionTiers = buildDescriptionTiers(parts, workParts).map((tier) =>
      narrowCondition(tier, placeConditions),
    );
    return [...titleTiers, isInSummary, ...descriptionTiers];
  }

  // "security guard" does not mean an accountant at a company with those words in its name.
  const occupations = parts.filter(isOccupation);
  if (occupations.length === parts.length) return titleTiers;
  if (occupations.length === 0 || !parts.every(isWorkWord)) return [...titleTiers, isInSummary];
  return [...titleTiers, sql`(${isInSummary} and ${hasTerms('primary_terms', occupations)})`];
}
