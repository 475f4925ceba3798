import { PAGE_SIZE } from '@embossa/domain/limits.js';
import { idField, instantField } from '@embossa/domain/schemas/fields.js';
import { Op } from 'sequelize';
import * as z from 'zod';

const CURSOR_MESSAGE = "That page link isn't valid.";

/** One more than a page, to learn whether another page follows. */
export const FETCH_LIMIT = PAGE_SIZE + 1;

const encodeCursor = (keys) => Buffer.from(JSON.stringify(keys)).toString('base64url');

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** A `?cursor=` parameter that decodes to the sort keys described by `keyFields`. */
export const createCursorField = (...keyFields) =>
  z
    .string(CURSOR_MESSAGE)
    .transform(decodeCursor)
    .pipe(z.tuple(keyFields, CURSOR_MESSAGE))
    .optional();

export const newestFirstQuerySchema = z.object({
  cursor: createCursorField(instantField, idField),
});

export function buildPage(rows, getSortKeys) {
  const items = rows.slice(0, PAGE_SIZE);
  return {
    items,
    nextCursor: rows.length > PAGE_SIZE ? encodeCursor(getSortKeys(items.at(-1))) : null,
  };
}

export const mapPage = (page, present) => ({
  ...page,
  items: page.items.map((item) => present(item)),
});

/** Pages `Model` by (`timeColumn`, id) descending. */
export async function findNewestFirst(Model, timeColumn, { where, cursor, include }) {
  const afterCursor = cursor && {
    [timeColumn]: { [Op.lte]: cursor[0] },
    [Op.or]: [{ [timeColumn]: { [Op.lt]: cursor[0] } }, { id: { [Op.lt]: cursor[1] } }],
  };
  const rows = await Model.findAll({
    where: { ...where, ...afterCursor },
    include,
    order: [
      [timeColumn, 'DESC'],
      ['id', 'DESC'],
    ],
    limit: FETCH_LIMIT,
  });
  return buildPage(rows, (row) => [row[timeColumn], row.id]);
}
