import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { waitUntil } from '../waitUntil.js';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

const START_TIMEOUT_MS = 55_000;

/**
 * Runs the production entry point with only `settings` as its environment, and resolves once it
 * listens. `cwd` must hold no .env file unless the test wants it read.
 */
export async function startServerProcess({ settings, cwd, projectDirectory = PROJECT_DIRECTORY }) {
  const child = spawn(process.execPath, [join(projectDirectory, 'server/index.js')], {
    cwd,
    env: settings,
  });
  const logs = [];
  const errorLines = [];
  createInterface(child.stdout).on('line', (line) => logs.push(JSON.parse(line)));
  createInterface(child.stderr).on('line', (line) => errorLines.push(line));
  const exit = once(child, 'close');
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;

  /** Resolves with the exit code, which is null if the signal ended the process. */
  async function stop(signal = 'SIGKILL') {
    child.kill(signal);
    return (await exit)[0];
  }

  const findListeningLog = () => logs.find(({ msg }) => msg === 'listening');
  await waitUntil(() => findListeningLog() || hasExited(), START_TIMEOUT_MS).catch(() => {});
  if (!findListeningLog()) {
    await stop();
    throw new Error(`The server did not start: ${errorLines.join('\n')}`);
  }
  return { url: `http://127.0.0.1:${findListeningLog().port}`, logs, errorLines, hasExited, stop };
}
