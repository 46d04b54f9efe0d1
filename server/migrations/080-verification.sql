create type verification_status as enum ('pending', 'approved', 'rejected');

create table verification_requests (
  id bigint generated always as identity primary key,
  company_id bigint not null unique references companies on delete cascade,
  cac_number text not null,
  certificate_key text not null references files,
  status verification_status not null default 'pending',
  rejection_reason text,
  created_at timestamptz not null
);
create index on verification_requests (certificate_key);
