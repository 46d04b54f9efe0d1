-- Includes the expected answers, which only the job's owner may receive.
alter table jobs add column questions jsonb not null default '[]';

create type must_have_status as enum ('met', 'unanswered', 'missed');

-- What the desk sorts and filters by. It derives from the application and the job.
create table applicant_rankings (
  application_id bigint primary key references applications on delete cascade,
  job_id bigint not null references jobs on delete cascade,
  fit_score integer not null,
  must_have_status must_have_status not null,
  state state_code,
  years_experience integer,
  fit_reasons jsonb not null,
  terms tsvector not null
);
create index on applicant_rankings (job_id, fit_score, application_id);

create table applicant_notes (
  application_id bigint primary key references applications on delete cascade,
  text text not null
);

-- A rejection that can still be undone. It reaches `applications` at `due_at`.
create table pending_rejections (
  application_id bigint primary key references applications on delete cascade,
  job_id bigint not null references jobs on delete cascade,
  -- The rejections of one move share this value and are undone together.
  batch_id text not null,
  message_template text,
  due_at timestamptz not null
);
create index on pending_rejections (job_id);
create index on pending_rejections (batch_id);

create type invitation_response as enum ('accepted', 'declined', 'reschedule');

-- The latest invitation. It is in force while the application is at the interview stage.
create table interviews (
  application_id bigint primary key references applications on delete cascade,
  -- The iCalendar SEQUENCE: it rises with each change, so that calendars update the same event.
  sequence integer not null,
  starts_at timestamptz not null,
  duration_minutes integer not null check (duration_minutes > 0),
  address text not null,
  link text,
  message text not null,
  response invitation_response,
  response_note text not null,
  -- Null once the reminder is sent, or when none is needed.
  reminder_due_at timestamptz,
  check (address <> '' or link is not null)
);
create index on interviews (reminder_due_at) where reminder_due_at is not null;

-- The applications that the employer's next daily mail reports.
create table unreported_applications (
  application_id bigint primary key references applications on delete cascade
);

create table employer_reminders (
  company_id bigint primary key references companies on delete cascade,
  sent_at timestamptz not null
);

-- A task recomputes these rows, so that a job view reads one by its key.
create table response_rates (
  company_id bigint primary key references companies on delete cascade,
  answered_percent integer not null check (answered_percent between 0 and 100),
  median_days integer
);
