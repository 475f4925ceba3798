import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../../dev/dist', import.meta.url));

/** Exports the dev page once for all workers. */
export default async function buildWebApp() {
  await execa('expo', ['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY], {
    cwd: new URL('../../../dev', import.meta.url),
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
