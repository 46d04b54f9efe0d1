create table prep_articles (
  id bigint generated always as identity primary key,
  request_id text unique,
  "order" integer not null,
  title text not null,
  summary text not null default '',
  body text not null,
  -- One item a line.
  checklist text not null default ''
);

create table prep_ticks (
  user_id bigint not null references users on delete cascade,
  article_id bigint not null references prep_articles on delete cascade,
  -- The items' text, so that a tick follows its item when the checklist is reordered.
  ticked_items text[] not null,
  primary key (user_id, article_id)
);
create index on prep_ticks (article_id);
