-- An operator finds an account by any part of its address or name.
create index on users using gin (email gin_trgm_ops);
create index on seeker_profiles using gin (lower(full_name) gin_trgm_ops);
