import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';

/** Runs the SQL block under a heading of a docs page, with `<name>` filled from `values`. Gives the last rows. */
export async function runFromDocs(db, name, heading, values) {
  const page = await readFile(new URL(`../../docs/${name}`, import.meta.url), 'utf8');
  const [, section] = page.split(`# ${heading}\n`);
  const block = /```sql\n([^]*?);\n```/.exec(section)[1].replace(/<(\w+)>/g, (_, key) => values[key]);
  let result;
  for (const statement of block.split(';\n')) result = await sql.raw(statement).execute(db);
  return result.rows;
}
