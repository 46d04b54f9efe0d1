create table favourites (
  id bigint generated always as identity primary key,
  seeker_id bigint not null references users on delete cascade,
  job_id bigint not null references jobs on delete cascade,
  created_at timestamptz not null,
  unique (seeker_id, job_id)
);
create index on favourites (job_id);
