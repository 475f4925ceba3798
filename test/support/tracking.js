import { addMinutes } from '@embossa/domain/instants.js';
import { listPages } from './accounts.js';
import { readBody } from './actors.js';

/** POSTs to /jobs/:id/`action`, and returns the supertest request. */
export const requestAction = (actor, job, action, body) =>
  actor.post(`/jobs/${job.id}/${action}`, body);

/** Like requestAction, for an action that must succeed. Returns the response body. */
export const takeAction = (...args) => readBody(requestAction(...args));

/** The `{ status, code, message, fields }` of a response. */
export async function readError(request) {
  const { status, body } = await request;
  return { status, ...body.error };
}

/** Sets the clock to `offsetMinutes` after `instant`, and runs every sweep. */
export async function sweepAt(server, instant, offsetMinutes = 0) {
  server.clock.setTime(addMinutes(instant, offsetMinutes));
  await server.runSweeps();
}

export const listEventTypes = (job) => job.timeline.map(({ type }) => type);

export const readAllPages = async (actor, path, query) =>
  (await listPages(actor, path, query)).flat();

/** Inserts `count` copies of a published job. `buildColumns(index)` gives what differs in each. */
export async function copyJob({ models }, job, count, buildColumns = () => ({})) {
  const { id, ...columns } = await models.Job.findByPk(job.id, { raw: true });
  return models.Job.bulkCreate(
    Array.from({ length: count }, (_, index) => ({ ...columns, ...buildColumns(index) })),
  );
}
