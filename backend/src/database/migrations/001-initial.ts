export const initial = `
create table logbooks (
  id text primary key,
  last_stamp bigint not null,
  used_bytes bigint not null
);

create table devices (
  id text primary key,
  logbook_id text not null references logbooks on delete cascade,
  platform text,
  created_at bigint not null
);
create index devices_by_logbook on devices (logbook_id);

create table link_codes (
  device_id text primary key references devices on delete cascade,
  hash text not null unique,
  expires_at bigint not null,
  used_by text
);

create table shares (
  id text primary key,
  logbook_id text not null references logbooks on delete cascade,
  trip_id text not null,
  code_hash text unique,
  created_at bigint not null,
  unique (logbook_id, trip_id)
);

create table members (
  share_id text not null references shares on delete cascade,
  logbook_id text not null references logbooks on delete cascade,
  joined_at bigint not null,
  primary key (share_id, logbook_id)
);
create index members_by_logbook on members (logbook_id);

create table tokens (
  hash text primary key,
  device_id text not null references devices on delete cascade,
  share_id text references shares on delete cascade,
  unique (device_id, share_id)
);
create index tokens_by_share on tokens (share_id);

create table last_pushes (
  token_hash text primary key references tokens on delete cascade,
  batch_id text not null,
  reply text not null
);

create table cursors (
  token_hash text not null references tokens on delete cascade,
  scope text not null,
  highest bigint not null,
  primary key (token_hash, scope)
);

create table records (
  logbook_id text not null,
  id text not null,
  entity text not null,
  trip_id text,
  stamp bigint not null,
  deleted smallint not null,
  size integer not null,
  file text,
  file_size integer not null,
  body text not null,
  primary key (logbook_id, id)
);
create index records_by_stamp on records (logbook_id, stamp, size);
create index records_by_trip on records (logbook_id, trip_id, stamp);

create table loose_files (
  name text primary key,
  remove_at bigint not null
);

create table campsites (
  osm_id text primary key,
  name text not null,
  lat double precision not null,
  lon double precision not null,
  band integer not null
);
create index campsites_by_position on campsites (band, lon, lat)
`;
