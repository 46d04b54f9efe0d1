-- A daily task moves each past day's rows of job_views here, without their viewer hashes.
create table job_view_totals (
  job_id bigint not null references jobs on delete cascade,
  day date not null,
  view_count integer not null,
  primary key (job_id, day)
);

-- A job and day can have many rows, so readers sum view_count.
create view job_view_counts as
  select job_id, day, view_count from job_view_totals
  union all
  select job_id, day, 1 from job_views;
