create table resumes (
  id bigint generated always as identity primary key,
  seeker_id bigint not null references users on delete cascade,
  request_id text,
  title text not null,
  summary text not null,
  experience jsonb not null,
  education jsonb not null,
  skills text[] not null,
  certifications text[] not null,
  pdf_key text references files on delete set null,
  is_complete boolean not null,
  version integer not null default 1,
  -- The editor instance that wrote the current version. Its own retry is not a conflict.
  editor_id text,
  updated_at timestamptz not null,
  unique (seeker_id, request_id)
);
create index on resumes (pdf_key) where pdf_key is not null;

create table seeker_profiles (
  user_id bigint primary key references users on delete cascade,
  full_name text not null default '',
  headline text not null default '',
  phone text,
  state state_code,
  city text not null default '',
  disciplines discipline[] not null default '{}',
  years_experience integer check (years_experience >= 0),
  open_to_work boolean,
  default_resume_id bigint references resumes on delete set null
);
create index on seeker_profiles (default_resume_id);
