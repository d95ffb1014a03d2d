import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table daily_runs (
      layer_id text not null,
      date date not null,
      status text not null check (status in ('pending', 'running', 'done', 'failed')),
      tile_count integer not null,
      error text,
      primary key (layer_id, date)
    );

    create table tiles (
      tile_set_id text collate "C" not null,
      z smallint not null,
      x smallint not null,
      y smallint not null,
      body bytea,
      primary key (tile_set_id, z, x, y)
    );

    create table imagery_products (
      date date primary key,
      product_id text not null
    );

    create table cached_imagery_tiles (
      byte_offset bigint primary key,
      date date not null references imagery_products on delete cascade,
      z smallint not null,
      x smallint not null,
      y smallint not null,
      body bytea not null,
      unique (date, z, x, y)
    );

    -- The bodies are gzip or JPEG. External storage stops PostgreSQL from compressing them again.
    alter table tiles alter column body set storage external;
    alter table cached_imagery_tiles alter column body set storage external;
  `.execute(database);
}
