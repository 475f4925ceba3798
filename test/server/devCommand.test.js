import { rm } from 'node:fs/promises';
import { createDevConfig } from '@embossa/dev/server/config.js';
import { dropDatabase } from '@embossa/dev/server/databases.js';
import { execa } from 'execa';
import getPort from 'get-port';
import { createTestDatabase } from '../support/testServer.js';

const BUILD_TIMEOUT_MS = 600_000;

const isServing = (url) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

const readPrintedUrl = (command) =>
  new Promise((resolve, reject) => {
    command.stdout.on('data', (chunk) => {
      const match = /^Open (\S+)/m.exec(chunk);
      if (match) resolve(match[1]);
    });
    command.then(({ stderr }) => reject(new Error(`npm run dev exited early: ${stderr}`)));
  });

test('with no database to reach, npm run dev prints one line that names DATABASE_URL', async () => {
  const env = { DATABASE_URL: `postgres://nobody@127.0.0.1:${await getPort()}/embossa` };

  const { all, exitCode } = await execa('npm', ['run', '--silent', 'dev'], {
    env,
    all: true,
    reject: false,
  });

  expect(all).toMatch(/^.*DATABASE_URL.*$/);
  expect(exitCode).toBe(1);
});

describe('npm run dev on a database that does not exist yet', () => {
  let command;
  let databaseUrl;
  let urls;

  beforeAll(async () => {
    databaseUrl = await createTestDatabase();
    await dropDatabase(databaseUrl);
    const [apiPort, appPort] = [await getPort(), await getPort()];
    const env = {
      DATABASE_URL: databaseUrl,
      PORT: apiPort,
      APP_PORT: appPort,
      NODE_ENV: 'development',
    };
    // A process group of its own, so that it can be signalled as a terminal does.
    command = execa('npm', ['run', '--silent', 'dev'], { env, detached: true, reject: false });
    urls = [await readPrintedUrl(command), `http://localhost:${apiPort}/api/jobs`];
  }, BUILD_TIMEOUT_MS);

  afterAll(async () => {
    command.kill();
    await command;
    await dropDatabase(databaseUrl);
    await rm(createDevConfig({ databaseUrl }).filesDirectory, { recursive: true, force: true });
  });

  test('serves the app and the API until Ctrl-C', async () => {
    expect(await Promise.all(urls.map(isServing))).toEqual([true, true]);

    process.kill(-command.pid, 'SIGINT');
    await command;

    expect(await Promise.all(urls.map(isServing))).toEqual([false, false]);
  });
});
