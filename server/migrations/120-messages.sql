-- A row is created with its first message. It outlives a deleted employer, whose company row
-- stays, so that the people whom the company contacted can still be warned.
create table conversations (
  id bigint generated always as identity primary key,
  company_id bigint not null references companies on delete cascade,
  seeker_id bigint not null references users on delete cascade,
  -- Null for an employer's outreach.
  application_id bigint unique references applications on delete cascade,
  -- Set while the seeker shares contact details and the uploaded PDF with the company.
  details_shared_at timestamptz,
  -- The sort key of the thread list. Not a foreign key: it must survive the message's deletion.
  last_message_id bigint not null default 0,
  last_message_at timestamptz not null
);
create unique index conversations_one_outreach on conversations (company_id, seeker_id)
  where application_id is null;
create index on conversations (company_id, last_message_id);
create index on conversations (seeker_id, last_message_id);

create table messages (
  id bigint generated always as identity primary key,
  conversation_id bigint not null references conversations on delete cascade,
  sender_user_id bigint not null references users on delete cascade,
  recipient_user_id bigint references users on delete set null,
  request_id text,
  body text not null check (body <> ''),
  -- Screening found a demand for money or secrets in the body. Only the recipient is told.
  has_warning boolean not null default false,
  sent_at timestamptz not null,
  read_at timestamptz
);
-- The key includes the body, because a draft that is edited after a lost response is a new message.
create unique index messages_one_per_request
  on messages (sender_user_id, conversation_id, request_id, md5(body));
create index on messages (conversation_id, id);
create index on messages (recipient_user_id, read_at, conversation_id);

-- A block closes every thread of the pair. Each side has its own row, and removes only its own.
create table blocks (
  company_id bigint not null references companies on delete cascade,
  seeker_id bigint not null references users on delete cascade,
  blocker_role user_role not null,
  primary key (company_id, seeker_id, blocker_role)
);
create index on blocks (seeker_id);
