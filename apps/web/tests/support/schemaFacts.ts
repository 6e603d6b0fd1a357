import { sql } from 'drizzle-orm';
import type { Database } from '../../src/server/platform/db/database';

// Virtual and shadow tables belong to full-text search, which no table file can declare.
const SQLITE_TABLES = `(select name from pragma_table_list
  where type = 'table' and name not like 'sqlite_%') t`;

const SQLITE = [
  `select t.name || ' column ' || c.name || ' ' || lower(c.type) || iif(c."notnull", ' not null', '') as fact
    from ${SQLITE_TABLES}, pragma_table_info(t.name) c`,
  `select t.name || ' unique ' || group_concat(c.name, ',' order by c.pk) as fact
    from ${SQLITE_TABLES}, pragma_table_info(t.name) c where c.pk > 0 group by t.name`,
  `select t.name || iif(i."unique", ' unique ', ' index ') || group_concat(c.name, ',' order by c.seqno) as fact
    from ${SQLITE_TABLES}, pragma_index_list(t.name) i, pragma_index_info(i.name) c
    where i.origin <> 'pk' group by i.name`,
  `select t.name || ' refers ' || group_concat(k."from", ',' order by k.seq) || ' to ' || k."table"
      || ' on delete ' || lower(k.on_delete) as fact
    from ${SQLITE_TABLES}, pragma_foreign_key_list(t.name) k group by t.name, k.id`,
];

const POSTGRES_TABLES = `(select oid, relname from pg_class
  where relkind = 'r' and relnamespace = 'public'::regnamespace) t`;

const namesOf = (numbers: string) => `(select string_agg(attname, ',' order by place)
  from unnest(${numbers}) with ordinality as n(number, place)
  join pg_attribute on attrelid = t.oid and attnum = number)`;

const POSTGRES = [
  `select relname || ' column ' || attname || ' ' || format_type(atttypid, null)
      || case when attnotnull then ' not null' else '' end as fact
    from ${POSTGRES_TABLES} join pg_attribute on attrelid = t.oid
    where attnum > 0 and not attisdropped and attgenerated = ''`,
  `select relname || case when indisunique then ' unique ' else ' index ' end || ${namesOf('indkey')} as fact
    from ${POSTGRES_TABLES} join pg_index on indrelid = t.oid
    where pg_get_indexdef(indexrelid) like '%USING btree%'`,
  `select relname || ' refers ' || ${namesOf('conkey')} || ' to ' || confrelid::regclass || ' on delete '
      || case confdeltype when 'c' then 'cascade' when 'n' then 'set null'
        when 'r' then 'restrict' else 'no action' end as fact
    from ${POSTGRES_TABLES} join pg_constraint on conrelid = t.oid where contype = 'f'`,
];

/** Each column, index and reference that the database itself reports, as one line of text. */
export async function factsInDatabase(db: Database) {
  const queries = db.engine === 'sqlite' ? SQLITE : POSTGRES;
  const rows = await Promise.all(queries.map((query) => db.execute(sql.raw(query))));
  return rows
    .flat()
    .map(({ fact }) => fact)
    .filter((fact) => !fact.startsWith('migrations '));
}
