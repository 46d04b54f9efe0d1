create type operator_action as enum (
  'dismiss_report', 'take_down_job', 'release_job', 'suspend_account', 'restore_account',
  'mark_fraud', 'restore_company', 'approve_verification', 'reject_verification',
  'save_article', 'delete_article'
);

create table operator_log (
  id bigint generated always as identity primary key,
  operator_email text not null,
  action operator_action not null,
  -- Empty once the user whom it names has deleted the account.
  subject text not null,
  about_user_id bigint references users on delete set null,
  reason text not null default '',
  created_at timestamptz not null
);
create index on operator_log (about_user_id);
