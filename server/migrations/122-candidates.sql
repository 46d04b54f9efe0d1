-- One row for each seeker who is open to work and has a complete default resume. It is written in
-- the transaction of the profile or resume, and holds no e-mail address or phone number.
create table candidate_index (
  -- The sort key of search results. An edit keeps it, so paging neither repeats nor skips.
  sequence_number bigint generated always as identity primary key,
  seeker_id bigint not null unique references users on delete cascade,
  state state_code,
  years_experience integer,
  disciplines discipline[] not null,
  full_name text not null,
  headline text not null,
  city text not null,
  top_skills text[] not null,
  -- The name, headline, resume title, roles, skills and location. A match here is listed first.
  primary_terms tsvector not null,
  all_terms tsvector not null,
  -- The terms of one skill share one position.
  skill_terms tsvector not null
);
-- Every search would scan the pending list that fastupdate keeps.
create index on candidate_index using gin (primary_terms, all_terms, skill_terms, disciplines)
  with (fastupdate = off);
create index on candidate_index (state, years_experience);
create index on candidate_index (years_experience);
create index users_suspended on users (id) where suspension_reason is not null;

create table saved_searches (
  id bigint generated always as identity primary key,
  employer_user_id bigint not null references users on delete cascade,
  request_id text,
  name text not null,
  criteria jsonb not null,
  created_at timestamptz not null,
  unique (employer_user_id, request_id)
);
create index on saved_searches (employer_user_id, id);
