import { DISCIPLINES } from '@portal/domain/disciplines';
import { LIMITS } from '@portal/domain/limits';
import { PAGES_ROOT, type ListFilter } from '@portal/domain/page-paths';
import { STATES } from '@portal/domain/states';
import { defineStrings, type Option } from '@portal/domain/strings';
import type { ReactNode } from 'react';

const t = defineStrings('pageSearchForm', {
  keyword: 'Job title, skill or company',
  keywordExample: 'Accountant, driver, nurse…',
  state: 'State',
  stateAny: 'All states',
  discipline: 'Discipline',
  disciplineAny: 'All',
  submit: 'Search jobs',
});

interface SelectProps {
  name: keyof ListFilter;
  options: Option<string>[];
  value: string | undefined;
}

function Select({ name, options, value }: SelectProps): ReactNode {
  return (
    <label>
      {t(name)}
      <select name={name} defaultValue={value}>
        <option value="">{t(`${name}Any`)}</option>
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}

interface SearchFormProps {
  values?: ListFilter & { keyword?: string };
  hasDisciplineField?: boolean;
}

export function SearchForm({ values = {}, hasDisciplineField }: SearchFormProps): ReactNode {
  return (
    <form className="card search" role="search" action={PAGES_ROOT}>
      <label>
        {t('keyword')}
        <input
          type="search"
          name="keyword"
          defaultValue={values.keyword}
          placeholder={t('keywordExample')}
          maxLength={LIMITS.lineLength}
        />
      </label>
      <Select name="state" options={STATES.getOptions()} value={values.state} />
      {hasDisciplineField && (
        <Select name="discipline" options={DISCIPLINES.getOptions()} value={values.discipline} />
      )}
      <button className="button">{t('submit')}</button>
    </form>
  );
}
