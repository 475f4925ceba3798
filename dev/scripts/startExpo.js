import { execa } from 'execa';
import { APP_PORT, exitWithMessage } from './startApi.js';

/** Runs `expo start` in `projectUrl`. execa ends it when this process exits. */
export async function startExpo(projectUrl, flags, { env, stdio }) {
  const { exitCode, isTerminated } = await execa(
    'expo',
    ['start', '--port', String(APP_PORT), ...flags],
    {
      cwd: projectUrl,
      preferLocal: true,
      reject: false,
      env: { EXPO_NO_TELEMETRY: '1', ...env },
      stdio,
    },
  );
  if (exitCode !== 0 && !isTerminated)
    exitWithMessage(`Expo stopped. If port ${APP_PORT} is in use, set APP_PORT to a free one.`);
  process.exit(0);
}
