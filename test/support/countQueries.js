import { jest } from '@jest/globals';
import pg from 'pg';

// The socket adapter's queries, and the settings of a new connection, don't belong to a request.
const isBackgroundQuery = ([query]) =>
  /^SELECT pg_notify|socket_io_attachments|^\s*SET /m.test(query.text ?? query);

/** Returns the number of queries that this process sends while `work` runs. */
export async function countQueries(work) {
  const querySpy = jest.spyOn(pg.Client.prototype, 'query');
  try {
    await work();
    return querySpy.mock.calls.filter((call) => !isBackgroundQuery(call)).length;
  } finally {
    querySpy.mockRestore();
  }
}
