create table hidden_companies (
  id bigint generated always as identity primary key,
  seeker_id bigint not null references users on delete cascade,
  company_id bigint not null references companies on delete cascade,
  unique (company_id, seeker_id)
);
create index on hidden_companies (seeker_id, id);

-- A company's openings of a seeker's resume from candidate search, one row for each pair.
create table resume_views (
  company_id bigint not null references companies on delete cascade,
  seeker_id bigint not null references users on delete cascade,
  -- Milliseconds, so that a paging cursor holds the exact value.
  last_viewed_at timestamptz(3) not null,
  primary key (company_id, seeker_id)
);
create index on resume_views (seeker_id, last_viewed_at, company_id);
