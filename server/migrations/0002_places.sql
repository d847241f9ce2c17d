-- The gazetteer. The server fills these tables from data/places.tsv.br whenever that file changes.

create type place_kind as enum (
  'city',     -- too large to stand for an address
  'district', -- only narrows a search
  'locality', -- a town, village or neighbourhood with a point of its own
  'office',   -- a post office's name, at the point of its PIN code
  'pin'       -- a PIN code, under the name that its residents would give
);

create table places (
  id integer primary key,
  kind place_kind not null,
  lat real not null,
  lng real not null,
  -- How likely people are to mean this place: near 0 for a village, 7 for the largest cities.
  prominence real not null,
  -- How far away an address that ends in this place can be. 0 if addresses do not end in it.
  reach_km smallint not null,
  name text not null,
  city text,
  district text not null,
  state text not null
);

create index places_by_point on places using spgist (point(lng, lat)) where kind in ('locality', 'pin');

-- No foreign key: the two tables are only ever written together, and checking it would slow the load.
create table place_keys (
  place_id integer not null,
  looseness smallint not null,
  -- Towns and their neighbourhoods. Villages are so many that a misspelt one is usually another.
  urban boolean not null,
  key text collate "C" not null
);

create index place_keys_by_key on place_keys (key);
create index urban_keys_by_key on place_keys (key) where urban;
create index urban_keys_by_consonants on place_keys (translate(key, 'aeiouh', '')) where urban;
create index urban_keys_by_trigrams on place_keys using gin (key gin_trgm_ops) with (fastupdate = off) where urban;

-- Until pg_trgm is loaded into the session, only a superuser may name its setting.
select similarity('', '');

create function keys_similar_to(typed text) returns setof place_keys
language sql stable rows 20
set pg_trgm.similarity_threshold = 0.45
as $$ select * from place_keys where urban and key % typed $$;

create table gazetteer_file (
  sha256 text primary key
);
