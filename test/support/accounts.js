import { createSession } from '@embossa/server/services/accounts/sessions.js';
import { createCaller, readBody } from './actors.js';

/** Asks for a code for `{ phone }` or `{ email }`, and reads it from the stand-in inbox. */
export async function requestCode(server, recipient) {
  await readBody(createCaller(server).post('/auth/codes', recipient));
  return /\d{6}/.exec(server.inbox.listMessages()[0].text)[0];
}

export async function setEmail(actor, email) {
  const code = await requestCode(actor.server, { email });
  return readBody(actor.put('/me/email', { email, code }));
}

/** The same account with a new session: a second device, or a return after 30 idle days. */
export async function openNewSession(actor) {
  const token = await createSession(actor.server.context, actor.id);
  return { ...actor, token, ...createCaller(actor.server, token) };
}

export const listItems = async (caller, path) => (await readBody(caller.get(path))).items;

/** Follows `nextCursor` to the end, and returns the items of each page. */
export async function listPages(caller, path, query) {
  const pages = [];
  let cursor;
  do {
    const page = await readBody(caller.get(path).query({ ...query, cursor }));
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

export const listNotifications = async (actor, type) =>
  (await listItems(actor, '/me/notifications')).filter((item) => item.type === type);
