-- As key columns, the filters are tested in the index, so that a walk from the newest job reads
-- only the rows that pass them.
drop index job_search_newest;
create index job_search_newest on job_search (
  published_at, job_id, deadline, lat, lng, highest_salary_ngn, discipline, job_type, work_mode,
  experience_level
);
