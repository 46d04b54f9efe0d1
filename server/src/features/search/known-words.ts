import { extractWords, getStem } from '@portal/domain/terms';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { PREPARED } from '../../db/prepared-statements';

export const CORRECTABLE_WORD = /^[a-z]{4,24}$/;

/** Adds the words of the indexed jobs, and removes words that left the index with `changedJobIds`. */
export async function updateKnownWords(
  ctx: Context,
  changedJobIds: string[],
  textsByJobId: Map<string, string[]>,
): Promise<void> {
  const jobIdsByWord = new Map<string, string>();
  for (const [jobId, texts] of textsByJobId) {
    for (const word of extractWords(texts.join('\n'))) jobIdsByWord.set(word, jobId);
  }
  const rows = [...jobIdsByWord]
    .filter(([word]) => CORRECTABLE_WORD.test(word))
    .map(([word, jobId]) => ({ word, term: getStem(word), job_id: jobId }));

  // A fixed order prevents a deadlock between two transactions that add the same new words.
  await sql`
    insert into search_words (word, term, job_id)
    select * from json_to_recordset(${JSON.stringify(rows)}) as (word text, term text, job_id bigint)
    order by word
    on conflict do nothing`.execute(ctx.db);

  // The limit bounds the cost of a common word.
  await sql`
    with orphans as materialized (
      select word, (
        select max(job_id)
        from (select job_id from job_search where all_terms @@ term::tsquery limit 500) as matches
      ) as other_job_id
      from search_words
      where job_id = any(${changedJobIds}) and not exists (
        select from job_search
        where job_search.job_id = search_words.job_id and term = any(tsvector_to_array(all_terms)))
    ), reassigned as (
      update search_words set job_id = other_job_id from orphans
      where orphans.word = search_words.word and other_job_id is not null
    )
    delete from search_words using orphans
    where orphans.word = search_words.word and other_job_id is null`.execute(ctx.db);
}

/** A transposition in a short word leaves too few shared trigrams for the index to find. */
function getTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Returns the other known words that look like `word`, most similar first. */
export async function findSimilarWords(ctx: Context, word: string): Promise<string[]> {
  const { rows } = await sql<{ word: string }>`
    ${PREPARED} select word from search_words
    where (word % ${word} or word = any(${getTranspositions(word)})) and word <> ${word}
    order by similarity(word, ${word}) desc, word`.execute(ctx.db);
  return rows.map((row) => row.word);
}
