import { DISCIPLINES, type Discipline } from '@portal/domain/disciplines';
import { getListPagePath, type ListFilter } from '@portal/domain/page-paths';
import { STATES, type StateCode } from '@portal/domain/states';
import { defineStrings, type Enumeration } from '@portal/domain/strings';
import type { ReactNode } from 'react';

const t = defineStrings('pageBrowseLinks', {
  state: 'Jobs by state',
  stateOthers: 'More states',
  discipline: 'Jobs by discipline',
  disciplineOthers: 'More disciplines',
});

const FEATURED_STATES: StateCode[] = ['LA', 'FC', 'RI', 'OY', 'KN', 'OG', 'KD', 'DE', 'EN', 'AN'];
const FEATURED_DISCIPLINES: Discipline[] = [
  'sales',
  'accounting',
  'admin',
  'engineering',
  'software',
  'marketing',
  'customer_service',
];

interface LinkGroupProps<Value extends string> {
  name: keyof ListFilter;
  list: Enumeration<Value>;
  featuredValues: Value[];
  filter: ListFilter;
}

function LinkGroup<Value extends string>({
  name,
  list,
  featuredValues,
  filter,
}: LinkGroupProps<Value>): ReactNode {
  const renderLinks = (values: Value[]): ReactNode => (
    <div className="row chips">
      {values.map((value) => (
        <a key={value} href={getListPagePath({ ...filter, [name]: value })}>
          {list.getLabel(value)}
        </a>
      ))}
    </div>
  );
  return (
    <section className="stack">
      <h2>{t(name)}</h2>
      {renderLinks(featuredValues)}
      <details>
        <summary className="link">{t(`${name}Others`)}</summary>
        {renderLinks(list.values.filter((value) => !featuredValues.includes(value)))}
      </details>
    </section>
  );
}

/** Links to every state's and discipline's list. Each link keeps the other field of `filter`. */
export function BrowseLinks({ filter = {} }: { filter?: ListFilter }): ReactNode {
  return (
    <div className="stack halves">
      <LinkGroup name="state" list={STATES} featuredValues={FEATURED_STATES} filter={filter} />
      <LinkGroup
        name="discipline"
        list={DISCIPLINES}
        featuredValues={FEATURED_DISCIPLINES}
        filter={filter}
      />
    </div>
  );
}
