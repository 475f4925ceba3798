import { readFile } from 'node:fs/promises';
import { listStoredFiles } from './files.js';

const LIST_TABLES = `
  SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
  WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`;

const convertToText = (value) =>
  Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value);

async function readStoredText(server) {
  const selectRows = async (sql) => (await server.context.sequelize.query(sql))[0];
  const sources = [];
  for (const { name } of await selectRows(LIST_TABLES)) {
    const rows = await selectRows(`SELECT * FROM ${name}`);
    sources.push({ name, text: rows.flatMap(Object.values).map(convertToText).join('\n') });
  }
  for (const path of await listStoredFiles(server))
    sources.push({ name: 'file', text: await readFile(path, 'utf8') });
  return sources;
}

/** Searches every table of every schema, and every stored file. Returns `{ value, source }` hits. */
export async function searchStoredData(server, values) {
  const sources = await readStoredText(server);
  return values.flatMap((value) =>
    sources.filter(({ text }) => text.includes(value)).map(({ name }) => ({ value, source: name })),
  );
}
