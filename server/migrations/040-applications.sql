create type application_stage as enum (
  'submitted', 'reviewed', 'shortlisted', 'interview', 'offered', 'rejected', 'withdrawn'
);

create table applications (
  id bigint generated always as identity primary key,
  job_id bigint not null references jobs on delete cascade,
  -- Null once the seeker has deleted the account.
  seeker_id bigint references users on delete set null,
  resume_id bigint references resumes on delete set null,
  -- Null once either side has deleted the account.
  resume_snapshot jsonb,
  pdf_key text references files on delete set null,
  cover_note text,
  stage application_stage not null default 'submitted',
  created_at timestamptz not null,
  stage_changed_at timestamptz not null
);
create unique index applications_one_active on applications (job_id, seeker_id)
  where stage <> 'withdrawn';
create index on applications (job_id, id);
create index on applications (seeker_id, id);
create index on applications (resume_id);
create index on applications (pdf_key) where pdf_key is not null;
