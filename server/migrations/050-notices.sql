create type notice_category as enum (
  'applications', 'messages', 'job_alerts', 'reminders', 'account', 'fraud_warning'
);

create table notices (
  id bigint generated always as identity primary key,
  user_id bigint not null references users on delete cascade,
  -- The user whose name or text the notice quotes. Deleting that account deletes the notice.
  about_user_id bigint references users on delete cascade,
  -- The same for a digest, which quotes the jobs of several companies.
  about_company_ids bigint[],
  category notice_category not null,
  title text not null,
  body text not null,
  path text not null,
  -- An iCalendar document that the notice's mail attaches.
  calendar_event text,
  created_at timestamptz not null,
  read_at timestamptz,
  mailed_at timestamptz
);
create index on notices (user_id, id);
create index on notices using gin (about_company_ids) where about_company_ids is not null;
create index notices_unread on notices (user_id) where read_at is null;
create index on notices (about_user_id) where about_user_id is not null;
