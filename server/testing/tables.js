import { sql } from 'kysely';

/** Every table that the database itself lists, as `{ name: [each row as JSON text] }`. */
export async function dumpTables(db) {
  const dump = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    dump[name] = rows.map((row) => JSON.stringify(row));
  }
  return dump;
}
