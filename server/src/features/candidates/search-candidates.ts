import type { CandidateCriteria } from '@portal/domain/candidates';
import { PAGE_SIZE } from '@portal/domain/limits';
import type { StateCode } from '@portal/domain/states';
import { parseKeyword } from '@portal/domain/terms';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { createCursorError, createPage, type Page } from '../../db/paging';
import { formatTermQuery, matchesKeyword } from '../../db/text-search';
import type { CompanyContext } from '../auth/sessions';
import { isVisibleToCompany } from './access';

const SCANNED_ROW_COUNT = 2_000;

const CARD_COLUMNS = [
  'sequenceNumber',
  'seekerId as id',
  'fullName',
  'headline',
  'state',
  'city',
  'yearsExperience',
  'topSkills',
] as const;

interface CandidateCard {
  /** The seeker's user id. */
  id: string;
  fullName: string;
  headline: string;
  state: StateCode | null;
  city: string;
  yearsExperience: number | null;
  topSkills: string[];
}

/** The condition that one of the candidate's skills has every word of `skill`. */
function hasSkill(skill: string): RawBuilder<boolean> {
  const parts = parseKeyword(skill).map((part) => ({ ...part, prefix: undefined }));
  if (parts.length === 0) return sql`true`;
  const query = sql`${formatTermQuery(parts)}::tsquery`;
  // Inside a phrase operator, "&" requires its operands at the same position.
  return sql`skill_terms @@ tsquery_phrase(${query}, ${query}, 0)`;
}

function matchesFilters(companyId: string, criteria: CandidateCriteria): RawBuilder<boolean> {
  const { state, disciplines = [], expMin, expMax, skills = [] } = criteria;
  const conditions = [isVisibleToCompany(companyId), ...skills.map(hasSkill)];
  if (state) conditions.push(sql`state = ${state}`);
  if (disciplines.length > 0) conditions.push(sql`disciplines && ${disciplines}`);
  if (expMin) conditions.push(sql`years_experience >= ${expMin}`);
  if (typeof expMax === 'number') conditions.push(sql`years_experience <= ${expMax}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** Returns disjoint conditions that together select every match of `keyword`, most relevant first. */
function buildRelevanceTiers(keyword: string | undefined): RawBuilder<boolean>[] {
  if (!keyword) return [sql`true`];
  const isPrimaryMatch = matchesKeyword('primaryTerms', keyword);
  return [isPrimaryMatch, sql`${matchesKeyword('allTerms', keyword)} and not ${isPrimaryMatch}`];
}

/**
 * Returns the newest `limit` matches below `beforeNumber`. Common criteria fill the page from a
 * short scan. Rare ones use the filter indexes, so that neither reads the whole table.
 */
async function fetchMatches(
  ctx: Context,
  condition: RawBuilder<boolean>,
  beforeNumber: string | undefined,
  limit: number,
): Promise<(CandidateCard & { sequenceNumber: string })[]> {
  const allRows = ctx.db.selectFrom('candidateIndex');
  const remainingRows = beforeNumber ? allRows.where('sequenceNumber', '<', beforeNumber) : allRows;
  const newestRows = remainingRows
    .selectAll()
    .orderBy('sequenceNumber', 'desc')
    .limit(SCANNED_ROW_COUNT);
  const newestMatches = await ctx.db
    .selectFrom(newestRows.as('candidateIndex'))
    .select(CARD_COLUMNS)
    .where(condition)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit)
    .execute();
  if (newestMatches.length === limit) return newestMatches;

  // "+ 0" keeps the planner from scanning the primary key in order.
  return remainingRows
    .select(CARD_COLUMNS)
    .where(condition)
    .orderBy(sql`sequence_number + 0`, 'desc')
    .limit(limit)
    .execute();
}

function parseCursor(cursor: string | null | undefined): { tier: number; sequenceNumber?: string } {
  if (!cursor) return { tier: 0 };
  const match = /^([01])_(\d{1,18})$/.exec(cursor);
  if (!match) throw createCursorError();
  return { tier: Number(match[1]), sequenceNumber: match[2] };
}

/** Returns one page of the candidates whom the company may see, by tier and then newest first. */
export async function searchCandidates(
  ctx: CompanyContext,
  criteria: CandidateCriteria,
  cursor: string | null | undefined,
): Promise<Page<CandidateCard>> {
  const start = parseCursor(cursor);
  const filters = matchesFilters(ctx.companyId, criteria);
  const results: { card: CandidateCard; cursor: string }[] = [];

  for (const [tier, isInTier] of buildRelevanceTiers(criteria.keyword).entries()) {
    const missingCount = PAGE_SIZE + 1 - results.length;
    if (tier < start.tier || missingCount === 0) continue;
    const beforeNumber = tier === start.tier ? start.sequenceNumber : undefined;
    const rows = await fetchMatches(
      ctx,
      sql`${filters} and ${isInTier}`,
      beforeNumber,
      missingCount,
    );
    for (const { sequenceNumber, ...card } of rows)
      results.push({ card, cursor: `${tier}_${sequenceNumber}` });
  }

  const { items, nextCursor } = createPage(results, (result) => result.cursor);
  return { items: items.map((result) => result.card), nextCursor };
}
