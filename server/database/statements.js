import DataLoader from 'dataloader';
import pg from 'pg';

export const STATEMENT_SESSION_SETTINGS = `
  -- The timestamp format that convertToIsoString reads.
  SET TimeZone = 'UTC';
  SET DateStyle = 'ISO';
  -- Compiling a plan takes longer than any of these statements takes to run.
  SET jit = off;
  -- At the default of 4, meant for spinning disks, a search sorts every centroid in range.
  SET random_page_cost = 1.1`;

/** Converts "2027-02-02 16:00:00.12+00" to "2027-02-02T16:00:00.120Z", without the cost of a Date. */
function convertToIsoString(text) {
  const milliseconds = text.slice(20, text.lastIndexOf('+')).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Returns values as the API presents them: numbers, "YYYY-MM-DD" dates and ISO 8601 instants. */
export function createTypeParsers() {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, convertToIsoString);
  return types;
}

/** A statement for runStatement whose parameters are written `$name` and passed as an object. */
export function defineStatement(name, sql) {
  const parameterPattern = /\$([a-z]\w*)/gi;
  const parameterNames = [
    ...new Set(Array.from(sql.matchAll(parameterPattern), (match) => match[1])),
  ];
  const text = sql.replace(
    parameterPattern,
    (match, parameterName) => `$${parameterNames.indexOf(parameterName) + 1}`,
  );
  return { name, text, parameterNames };
}

/**
 * Like defineStatement, for a page of wide rows: they arrive as one JSON value, which decodes faster
 * than hundreds of fields. JSON has no types, so `instantColumns` names the timestamptz columns.
 */
export const defineJsonStatement = (name, sql, instantColumns) => ({
  ...defineStatement(name, `SELECT coalesce(json_agg(item), '[]') AS items FROM (${sql}) item`),
  decodeRows([{ items }]) {
    for (const item of items)
      for (const column of instantColumns) item[column] &&= convertToIsoString(item[column]);
    return items;
  },
});

/** Runs `{ name, text }` as a prepared statement, which Sequelize can't do, and returns its rows. */
export const createStatementRunner =
  (pool) =>
  async ({ name, text, parameterNames, decodeRows }, parameters) => {
    const values = parameterNames?.map((parameterName) => parameters[parameterName]) ?? parameters;
    const { rows } = await pool.query({ name, text, values });
    return decodeRows ? decodeRows(rows) : rows;
  };

/**
 * Returns `findRow(statement, key)`. The statement takes an array of keys as $1 and returns rows
 * with a `key` column. Lookups made in one turn of the event loop share a query, which starts after
 * all of them and isn't cached, so no result is stale.
 */
export function createRowFinder(runStatement) {
  const loaders = new Map();
  const createLoader = (statement) =>
    new DataLoader(
      async (keys) => {
        const rowsByKey = new Map(
          (await runStatement(statement, [keys])).map((row) => [row.key, row]),
        );
        return keys.map((key) => rowsByKey.get(key));
      },
      { cache: false, batchScheduleFn: setImmediate },
    );

  return (statement, key) => {
    if (!loaders.has(statement)) loaders.set(statement, createLoader(statement));
    return loaders.get(statement).load(key);
  };
}
