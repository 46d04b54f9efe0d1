create type alert_frequency as enum ('instant', 'daily', 'weekly');

create table job_alerts (
  id bigint generated always as identity primary key,
  seeker_id bigint not null references users on delete cascade,
  criteria jsonb not null,
  frequency alert_frequency not null,
  created_at timestamptz not null,
  checked_at timestamptz not null,
  due_at timestamptz not null
);
create index on job_alerts (due_at);
-- Hashed, because the longest criteria exceed the size of a B-tree entry.
create unique index on job_alerts (seeker_id, md5(criteria::text));

-- Keyed by seeker, so that two alerts that match one job send it once.
create table alerted_jobs (
  seeker_id bigint not null references users on delete cascade,
  job_id bigint not null references jobs on delete cascade,
  primary key (seeker_id, job_id)
);
create index on alerted_jobs (job_id);

create index on job_search (indexed_at);
