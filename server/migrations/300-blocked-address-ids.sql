-- An operator unblocks an address by this id, so that the hash never leaves the server.
alter table blocked_addresses add column id bigint generated always as identity unique;
