-- A trusted extension: the database's owner can create it without being a superuser.
create extension if not exists pg_trgm;

-- One row for each open job that is not moderated, written in the job's transaction.
create table job_search (
  job_id bigint primary key references jobs on delete cascade,
  published_at timestamptz(3) not null,
  indexed_at timestamptz not null,
  index_version integer not null,
  -- 'infinity' for a job with no deadline.
  deadline date not null,
  -- Null for a remote job.
  lat double precision,
  lng double precision,
  discipline discipline,
  job_type job_type not null,
  work_mode work_mode not null,
  experience_level experience_level not null,
  min_qualification qualification,
  highest_salary_ngn integer,
  is_open_to_nysc boolean not null,
  is_verified boolean not null,
  -- Every state in which the job is open.
  states state_code[] not null,
  title_terms tsvector not null,
  city_terms tsvector not null,
  -- Each of these three holds the terms of the one before it, and more.
  primary_terms tsvector not null,
  summary_terms tsvector not null,
  all_terms tsvector not null,
  -- The job's card, so that a search needs no join.
  card json not null
);

-- The included columns let the commonest counts and the map read an index alone.
create index job_search_newest on job_search (published_at, job_id) include (deadline);
create index job_search_position on job_search (lat, lng) include (deadline) where lat is not null;
create index on job_search (discipline, job_type) include (deadline);
create index on job_search (job_type) include (deadline);
create index on job_search (work_mode) include (deadline);
create index on job_search (highest_salary_ngn) include (deadline);
create index on job_search (index_version);

-- With fastupdate, every search would also scan a list of pending entries.
create index on job_search using gin (states) with (fastupdate = off);
create index on job_search using gin (city_terms) with (fastupdate = off);
create index on job_search using gin (primary_terms) with (fastupdate = off);
create index on job_search using gin (summary_terms) with (fastupdate = off);
create index on job_search using gin (all_terms) with (fastupdate = off);

-- The words of indexed jobs, from which a typo's correction is chosen.
create table search_words (
  word text collate "C" primary key,
  term text not null,
  -- One job that uses the word. A count of jobs would make every write contend for common words.
  job_id bigint not null
);
create index on search_words (job_id);
create index on search_words using gin (word gin_trgm_ops) with (fastupdate = off);
