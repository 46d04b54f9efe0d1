create type notice_channel as enum ('mail', 'push');

-- Every category is sent on every channel unless it has a row here.
create table muted_notices (
  user_id bigint not null references users on delete cascade,
  category notice_category not null check (category <> 'fraud_warning'),
  channel notice_channel not null,
  primary key (user_id, category, channel)
);

-- A token belongs to a session, so signing out stops its notifications.
create table push_tokens (
  token text primary key,
  session_id uuid not null references sessions on delete cascade
);
create index on push_tokens (session_id);

-- A row lives until Expo's receipt for it has been read.
create table push_deliveries (
  id bigint generated always as identity primary key,
  batch_id uuid not null,
  notice_id bigint not null references notices on delete cascade,
  token text not null references push_tokens on delete cascade,
  ticket_id text,
  created_at timestamptz not null
);
create index on push_deliveries (batch_id);
create index on push_deliveries (notice_id);
create index on push_deliveries (token);
