create type state_code as enum (
  'AB', 'AD', 'AK', 'AN', 'BA', 'BE', 'BO', 'BY', 'CR', 'DE', 'EB', 'ED', 'EK', 'EN', 'FC', 'GO',
  'IM', 'JI', 'KD', 'KE', 'KN', 'KO', 'KT', 'KW', 'LA', 'NA', 'NI', 'OG', 'ON', 'OS', 'OY', 'PL',
  'RI', 'SO', 'TA', 'YO', 'ZA'
);
create type discipline as enum (
  'sales', 'marketing', 'accounting', 'banking', 'admin', 'management', 'customer_service',
  'human_resources', 'engineering', 'software', 'data', 'education', 'design', 'media',
  'hospitality', 'catering', 'medical', 'driving', 'logistics', 'project_management', 'legal',
  'construction', 'trades', 'consulting', 'real_estate', 'safety', 'manufacturing', 'agriculture',
  'ngo', 'energy', 'domestic', 'other'
);
create type industry as enum (
  'agriculture', 'banking', 'construction', 'consulting', 'education', 'energy', 'government',
  'healthcare', 'hospitality', 'legal', 'logistics', 'manufacturing', 'media', 'ngo',
  'real_estate', 'recruitment', 'retail', 'security', 'technology', 'telecoms', 'other'
);
create type size_band as enum ('1-10', '11-50', '51-200', '201+');
create type job_type as enum ('full_time', 'part_time', 'contract', 'internship');
create type work_mode as enum ('onsite', 'hybrid', 'remote');
create type experience_level as enum ('entry', 'mid', 'senior');
create type qualification as enum ('fslc', 'ssce', 'ond_nce', 'hnd_degree', 'postgraduate');
create type job_status as enum ('draft', 'open', 'closed');
create type job_moderation as enum ('held_by_screening', 'held_for_review', 'removed');

create type company_moderation as enum ('held', 'suspended', 'fraud');

create table companies (
  id bigint generated always as identity primary key,
  -- Null once the owner has deleted the account; applicants keep their closed applications.
  owner_user_id bigint unique references users on delete set null,
  name text not null,
  logo_key text references files on delete set null,
  industry industry not null,
  size_band size_band not null,
  state state_code not null,
  city text not null,
  address text not null default '',
  website text,
  -- The results of getCompanyNameKey and getCompanySearchText.
  name_key text not null default '',
  search_text text not null default '',
  is_verified boolean not null default false,
  -- Any value holds all of the company's jobs, new ones included.
  moderation company_moderation,
  is_deleted boolean not null default false
);
create index on companies (name_key);
create index on companies (search_text, id);
create index on companies (logo_key) where logo_key is not null;

create table jobs (
  id bigint generated always as identity primary key,
  company_id bigint not null references companies on delete cascade,
  request_id text,
  title text not null default '',
  discipline discipline,
  job_type job_type not null default 'full_time',
  work_mode work_mode not null default 'onsite',
  state state_code,
  city text not null default '',
  address text not null default '',
  lat double precision,
  lng double precision,
  -- True when the pin is a locality's centre and not a point that the employer chose.
  is_pin_approximate boolean not null default false,
  other_states state_code[] not null default '{}',
  is_nationwide boolean not null default false,
  salary_min_ngn integer check (salary_min_ngn > 0),
  salary_max_ngn integer check (salary_max_ngn > 0),
  has_commission boolean not null default false,
  experience_level experience_level not null default 'entry',
  min_qualification qualification,
  is_open_to_nysc boolean not null default false,
  deadline date,
  status job_status not null default 'draft',
  -- Any value hides the job from everyone except its owner and the operators.
  moderation job_moderation,
  moderation_reason text,
  -- Milliseconds, so that a paging cursor holds the exact value.
  published_at timestamptz(3),
  updated_at timestamptz not null,
  description text not null default '',
  requirements text not null default '',
  unique (company_id, request_id),
  check ((status = 'draft') = (published_at is null))
);
create index on jobs (company_id, id);
create index jobs_feed on jobs (published_at, id) where status = 'open' and moderation is null;
create index jobs_feed_by_discipline on jobs (discipline, published_at, id)
  where status = 'open' and moderation is null;
create index jobs_feed_by_type on jobs (job_type, published_at, id)
  where status = 'open' and moderation is null;

create index jobs_feed_by_discipline_and_type on jobs (discipline, job_type, published_at, id)
  where status = 'open' and moderation is null;

create table job_views (
  job_id bigint not null references jobs on delete cascade,
  day date not null,
  viewer_hash text not null,
  primary key (job_id, day, viewer_hash)
);
