import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildDatabaseUrl } from '@embossa/dev/server/databases.js';
import { setUpDeployment } from '../../support/production/deployment.js';

const deployment = setUpDeployment();

const runServer = (overrides) => deployment.runScript(['server/index.js'], overrides);

const listNamedSettings = (stderr) => stderr.match(/(?<=^ {2})[A-Z_]+/gm);

describe('a failed start', () => {
  it('names every missing setting', async () => {
    const noSettings = Object.fromEntries(
      Object.keys(deployment.settings).map((name) => [name, '']),
    );
    const { exitCode, stderr } = await runServer(noSettings);

    expect(exitCode).toBe(1);
    expect(listNamedSettings(stderr)).toEqual([
      'DATABASE_URL',
      'PUBLIC_URL',
      'SECRET_KEY',
      'FILES_DIRECTORY',
      'PAYMENT_PROVIDER',
      'SMTP_URL',
      'SMS_GATEWAY_URL',
      'OPERATOR_NAME',
      'OPERATOR_EMAIL',
      'TLS_CERT_FILE',
    ]);
  });

  it('names every setting that points at something unusable', async () => {
    const textFile = join(deployment.directory, 'text');
    await writeFile(textFile, 'neither a directory nor a certificate');
    const { exitCode, stderr } = await runServer({
      DATABASE_URL: buildDatabaseUrl('embossa_test_never_created'),
      FILES_DIRECTORY: textFile,
      PAYMENT_PROVIDER: 'missing.js',
      TLS_CERT_FILE: textFile,
      TLS_KEY_FILE: textFile,
    });

    expect(exitCode).toBe(1);
    expect(listNamedSettings(stderr)).toEqual([
      'DATABASE_URL',
      'FILES_DIRECTORY',
      'PAYMENT_PROVIDER',
      'TLS_CERT_FILE',
    ]);
  });

  it('names the methods that the payment module lacks', async () => {
    const modulePath = join(deployment.directory, 'payments.mjs');
    await writeFile(modulePath, 'export default () => ({ openHold() {} });');
    const { stderr } = await runServer({ PAYMENT_PROVIDER: modulePath });

    expect(stderr).toContain('PAYMENT_PROVIDER lacks these methods: readHold, renewHold');
  });

  it('says in one line that the port is in use', async () => {
    const { exitCode, stderr } = await runServer({ PORT: String(deployment.smtpServer.port) });

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^HOST and PORT can't be used: .*EADDRINUSE.*$/);
  });
});
