import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { testApp } from '../testing/app.js';
import { isSqlite } from './open.js';

const REFERENCES = {
  sqlite: sql`
    select t.name || '.' || k."from" as name, k.on_delete = 'CASCADE' as cascades,
      exists (select 1 from pragma_index_list(t.name) i, pragma_index_info(i.name) c
        where c.seqno = 0 and c.name = k."from" and not i.partial) as is_indexed
    from sqlite_schema t, pragma_foreign_key_list(t.name) k where t.type = 'table' and k."table" = 'users'`,
  postgres: sql`
    select conname as name, confdeltype = 'c' as cascades,
      exists (select 1 from pg_index where indrelid = conrelid and indkey[0] = conkey[1] and indpred is null) as is_indexed
    from pg_constraint where confrelid = 'users'::regclass`,
};

test('every reference to an account goes with it, and has an index to find it by', async (t) => {
  const { db } = await testApp(t);
  const { rows } = await REFERENCES[isSqlite(db) ? 'sqlite' : 'postgres'].execute(db);
  assert.ok(rows.length >= 5);
  assert.deepEqual(
    rows.filter((row) => !row.cascades || !row.isIndexed),
    [],
  );
});
