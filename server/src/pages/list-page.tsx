import { DISCIPLINES } from '@portal/domain/disciplines';
import { lineSchema, pageInputSchema } from '@portal/domain/fields';
import { feedFilterSchema } from '@portal/domain/jobs';
import { appendQuery, getListPagePath, type ListFilter } from '@portal/domain/page-paths';
import { getSearchPath } from '@portal/domain/search';
import { formatOutageNotice, formatResultCount } from '@portal/domain/search-labels';
import { STATES } from '@portal/domain/states';
import { defineStrings } from '@portal/domain/strings';
import type { Context } from '../context';
import { searchJobs } from '../features/search/search-jobs';
import { validateInput } from '../validation';
import { BrowseLinks } from './browse-links';
import { AllJobsButton, EmptyState } from './components';
import type { LightPage } from './document';
import { JobCards } from './job-cards';
import { SearchForm } from './search-form';

const t = defineStrings('listPage', {
  country: 'Nigeria',
  title: 'Jobs in {{location}}',
  subjectTitle: '{{subject}} jobs in {{location}}',
  description: '{{title}}. See the pay, then apply for free with the CV you already have.',
  results: 'Results',
  moreFilters: 'More filters and job alerts',
  corrected: 'Showing results for “{{keyword}}”',
  noJobs: 'No open job matches. Try fewer words, or another state or discipline.',
});

const queryParser = validateInput(
  feedFilterSchema
    .pick(['state', 'discipline'])
    .concat(pageInputSchema)
    .shape({ keyword: lineSchema }),
);

function formatTitle({ state, discipline }: ListFilter, keyword: string | undefined): string {
  const location = state ? STATES.getLabel(state) : t('country');
  const subject = keyword ? `“${keyword}”` : discipline && DISCIPLINES.getLabel(discipline);
  return subject ? t('subjectTitle', { subject, location }) : t('title', { location });
}

/** Loads search results, or the list of a state or discipline. */
export async function loadListPage(ctx: Context, query: object): Promise<LightPage> {
  const { keyword, cursor, ...filter } = queryParser.parse(query);
  const { state, discipline } = filter;
  const criteria = { keyword, state, disciplines: discipline && [discipline] };
  const { items, nextCursor, count, correctedKeyword, droppedFilters } = await searchJobs(ctx, {
    ...criteria,
    cursor,
  });
  const title = formatTitle(filter, keyword);
  const path = getListPagePath(filter);
  return {
    title,
    description: t('description', { title }),
    path,
    isIndexable: !keyword && !cursor && items.length > 0,
    content: (
      <div className="container page">
        <div className="stack">
          <h1>{title}</h1>
          <SearchForm values={{ ...filter, keyword }} hasDisciplineField />
          {droppedFilters && <p className="banner warning">{formatOutageNotice(droppedFilters)}</p>}
          {correctedKeyword && (
            <p className="banner">{t('corrected', { keyword: correctedKeyword })}</p>
          )}
          <div className="row spread">
            <h2>{count === undefined ? t('results') : formatResultCount(count)}</h2>
            <a className="link" rel="nofollow" href={getSearchPath(criteria)}>
              {t('moreFilters')}
            </a>
          </div>
          <JobCards
            jobs={items}
            now={ctx.clock.now()}
            nextPagePath={nextCursor && appendQuery(path, { keyword, cursor: nextCursor })}
          />
          {items.length === 0 && (
            <EmptyState message={t('noJobs')}>
              <AllJobsButton />
            </EmptyState>
          )}
        </div>
        <BrowseLinks filter={filter} />
      </div>
    ),
  };
}
