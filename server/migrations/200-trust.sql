create type report_target as enum ('job', 'company', 'message');
create type report_reason as enum ('asked_for_money', 'fake', 'abusive', 'other');

-- A report outlives the accounts on both sides, until expires_at.
create table reports (
  id bigint generated always as identity primary key,
  reporter_user_id bigint references users on delete set null,
  target report_target not null,
  target_id bigint not null,
  -- Null when a seeker's message was reported.
  company_id bigint references companies on delete cascade,
  reported_user_id bigint references users on delete set null,
  reported_name text not null,
  -- A copy of what was reported, which a later edit or deletion does not change.
  evidence text not null,
  reason report_reason not null,
  details text not null,
  counts_towards_hold boolean not null,
  created_at timestamptz not null,
  resolved_at timestamptz,
  expires_at timestamptz
);
create unique index reports_one_open on reports (reporter_user_id, target, target_id)
  where resolved_at is null;
create index on reports (company_id);
create index on reports (reporter_user_id);
create index on reports (reported_user_id);

-- The text that an operator released, which screening must not hold again.
create table approved_adverts (
  job_id bigint primary key references jobs on delete cascade,
  text_hash text not null
);
create index jobs_moderated on jobs (moderation, id) where moderation is not null;

-- "Were you asked to pay?" is asked once for each application.
create table payment_questions (
  application_id bigint primary key references applications on delete cascade,
  is_answered boolean not null
);

create index application_events_interviews on application_events (application_id, created_at)
  where type = 'interview';
create index notices_fraud_warnings on notices (created_at) where category = 'fraud_warning';

-- Keyed hashes of suspended addresses, which cannot open a new account.
create table blocked_addresses (address_hash text primary key);

-- What is needed to mark a deleted company as fraud and to warn the people whom it reached.
create table deleted_companies (
  company_id bigint primary key references companies on delete cascade,
  name text not null,
  search_text text not null,
  address_hash text not null,
  expires_at timestamptz not null
);

create view company_contacts as
  select jobs.company_id, applications.seeker_id
  from applications join jobs on jobs.id = applications.job_id
  where applications.seeker_id is not null
  union
  select company_id, seeker_id from conversations;
