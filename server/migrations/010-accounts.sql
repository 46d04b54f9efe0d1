create type user_role as enum ('seeker', 'employer');

create table users (
  id bigint generated always as identity primary key,
  email text not null unique check (email = lower(email)),
  role user_role,
  -- Set while an operator has suspended the account.
  suspension_reason text,
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id bigint not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

-- A device that has signed in to an account has its own allowance of codes for that account.
create table known_devices (
  user_id bigint not null references users on delete cascade,
  device_hash text not null,
  primary key (user_id, device_hash)
);

-- A used code is deleted, so the rows that remain are the unused codes.
create table sign_in_codes (
  id bigint generated always as identity primary key,
  email text not null,
  -- Empty for every device that is not in known_devices.
  device_hash text not null,
  code_hash text not null,
  attempt_count integer not null default 0,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sign_in_codes (email);

-- The columns and their order are those that rate-limiter-flexible requires.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create type file_kind as enum ('logo', 'resume', 'certificate');

create table files (
  key text primary key,
  owner_user_id bigint references users on delete set null,
  kind file_kind not null,
  name text not null,
  content_type text not null,
  created_at timestamptz not null
);
create index on files (owner_user_id);
