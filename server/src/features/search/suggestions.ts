import { parseKeyword } from '@portal/domain/terms';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { matchesFacets } from './conditions';
import { hasTermsOrPrefix } from './tiers';

const MAX_SUGGESTION_COUNT = 6;
const MAX_SUGGESTION_LENGTH = 60;
const SAMPLED_JOB_COUNT = 200;

/** Completes `keyword` to the commonest titles, or titles with their city, of the jobs it matches. */
export async function fetchSuggestions(ctx: Context, keyword: string): Promise<string[]> {
  const parts = parseKeyword(keyword);
  const lastPart = parts.at(-1);
  if (!lastPart) return [];
  // While a seeker types, even a complete word such as "car" can be the start of another.
  if (lastPart.words.length === 1) lastPart.prefix ??= lastPart.words[0];

  const isInTitle = hasTermsOrPrefix('title_terms', parts);
  const { rows } = await sql<{ suggestion: string }>`
    select mode() within group (order by text) as suggestion
    from (
      select card->>'title' as title, card->>'city' as city, ${isInTitle} as is_in_title
      from job_search
      where ${matchesFacets(ctx, {})} and ${hasTermsOrPrefix('primary_terms', parts)}
        and (${isInTitle} or ${hasTermsOrPrefix('city_terms', [lastPart])})
      limit ${sql.lit(SAMPLED_JOB_COUNT)}
    ) as matches
    cross join lateral (
      select case when is_in_title then title else title || ', ' || city end as text
    ) as suggestions
    where length(text) <= ${sql.lit(MAX_SUGGESTION_LENGTH)}
    group by lower(text)
    order by bool_or(is_in_title) desc, count(*) desc, lower(text)
    limit ${sql.lit(MAX_SUGGESTION_COUNT)}`.execute(ctx.db);
  return rows.map(({ suggestion }) => suggestion);
}
