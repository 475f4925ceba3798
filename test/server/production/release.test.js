import { cp, mkdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readBody } from '../../support/actors.js';
import { buildJobInput } from '../../support/jobs.js';
import { setUpDeployment } from '../../support/production/deployment.js';
import { createProxiedApi, SYSTEM_CLOCK } from '../../support/production/proxiedApi.js';
import { PROJECT_DIRECTORY } from '../../support/production/serverProcess.js';
import { waitUntil } from '../../support/waitUntil.js';

const UNAVAILABLE_PAYMENT_MODULE = `
  import { PAYMENT_METHODS } from './server/providers/payments.js';
  export default () =>
    Object.fromEntries(PAYMENT_METHODS.map((name) => [name, () => Promise.reject(new Error(name))]));`;

const deployment = setUpDeployment();

/** Third-party packages resolve one level above the copy, and the workspaces inside it. */
async function copyWithoutDevAndTest(releaseDirectory) {
  const scopeDirectory = join(releaseDirectory, 'node_modules/@embossa');
  for (const name of ['package.json', 'domain', 'server'])
    await cp(join(PROJECT_DIRECTORY, name), join(releaseDirectory, name), { recursive: true });
  // Empty packages stop an import of these from reaching the originals.
  for (const name of ['dev', 'test']) await mkdir(join(scopeDirectory, name), { recursive: true });
  for (const name of ['domain', 'server'])
    await symlink(join(releaseDirectory, name), join(scopeDirectory, name));
  await symlink(join(PROJECT_DIRECTORY, 'node_modules'), join(releaseDirectory, '../node_modules'));
}

describe('a copy with dev/ and test/ deleted, configured by .env', () => {
  let releaseDirectory;
  let api;

  beforeAll(async () => {
    releaseDirectory = join(deployment.directory, 'release');
    await copyWithoutDevAndTest(releaseDirectory);
    await writeFile(join(releaseDirectory, 'payments.js'), UNAVAILABLE_PAYMENT_MODULE);
    const settings = { ...deployment.settings, PAYMENT_PROVIDER: './payments.js' };
    await writeFile(
      join(releaseDirectory, '.env'),
      Object.entries(settings).map(([name, value]) => `${name}='${value}'\n`),
    );
    const serverProcess = await deployment.startProcess(
      {},
      { settings: {}, cwd: releaseDirectory, projectDirectory: releaseDirectory },
    );
    api = createProxiedApi(deployment, [serverProcess]);
  });

  it('runs the entry point of npm start', async () => {
    const { scripts } = JSON.parse(await readFile(join(releaseDirectory, 'package.json')));
    expect(scripts.start).toMatch(/node server\/index\.js$/);
  });

  it('signs someone up with a code sent through the SMS gateway', async () => {
    const client = await api.signUp('client');
    expect(await readBody(client.get('/me'))).toMatchObject({ id: client.id, role: 'client' });
  });

  it('sends a code through the SMTP server', async () => {
    await api.guest.post('/auth/codes', { email: 'maya@example.com' }).expect(202);
    expect(deployment.smtpServer.messages).toMatchObject([
      { recipients: ['maya@example.com'], source: expect.stringMatching(/\d{6} is your Embossa/) },
    ]);
  });

  it('runs background tasks', async () => {
    const notary = await api.signUp('notary');
    const client = await api.signUp('client');
    const job = await readBody(client.post('/jobs', buildJobInput({ clock: SYSTEM_CLOCK })));

    const notification = await waitUntil(
      async () => (await readBody(notary.get('/me/notifications'))).items[0],
    );
    expect(notification).toMatchObject({ type: 'new_job', jobId: job.id });
  });

  it('has no dev inbox', async () => {
    expect((await api.buildRequest('get', '/dev/inbox')).status).toBe(404);
  });

  it.each(['/privacy', '/return/', '/viewer/'])('serves the page %s', async (path) => {
    expect(await api.buildRequest('get', path)).toMatchObject({ status: 200, type: 'text/html' });
  });
});
