create type application_stage as enum (
  'submitted', 'reviewed', 'shortlisted', 'interview', 'offered', 'hired', 'declined', 'rejected',
  'withdrawn'
);

-- Every column may be shown to the seeker. What only the employer may see is in 160-desk.sql.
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
  -- Each answer holds a copy of its question's text.
  answers jsonb not null default '[]',
  stage application_stage not null default 'submitted',
  created_at timestamptz not null,
  stage_changed_at timestamptz not null,
  -- The time of the employer's first decision.
  answered_at timestamptz,
  -- When the seeker is to be told "No response". Null while the employer owes no answer.
  no_response_due_at timestamptz,
  has_no_response boolean not null default false
);
create unique index applications_one_active on applications (job_id, seeker_id)
  where stage <> 'withdrawn';
create index on applications (job_id, id) include (stage, seeker_id);
create index on applications (seeker_id, id);
create index on applications (resume_id);
create index on applications (pdf_key) where pdf_key is not null;
create index on applications (no_response_due_at) where no_response_due_at is not null;

create type application_event_type as enum (
  'submitted', 'reviewed', 'shortlisted', 'interview', 'offered', 'hired', 'declined', 'rejected',
  'withdrawn', 'viewed', 'invited', 'invitation_accepted', 'invitation_declined',
  'invitation_reschedule', 'job_closed', 'job_reopened', 'no_response'
);

create table application_events (
  id bigint generated always as identity primary key,
  application_id bigint not null references applications on delete cascade,
  type application_event_type not null,
  -- The employer's message with a stage move.
  message text,
  created_at timestamptz not null
);
create index on application_events (application_id);
create unique index application_events_one_view on application_events (application_id)
  where type = 'viewed';
