import closeWithGrace from 'close-with-grace';
import { refreshDemo } from '../demo/index.js';
import { createDevConfig } from '../server/config.js';
import { createDevDependencies, createDevServer } from '../server/createDevServer.js';
import { DEV_DATABASE_URL, ensureDatabase } from '../server/databases.js';

export const API_PORT = Number(process.env.PORT || 4000);
export const APP_PORT = Number(process.env.APP_PORT || 8081);

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

const printMessage = ({ channel, to, text }) => console.log(`[${channel} to ${to}] ${text}`);

/** Creates, migrates and seeds the dev database, and serves the API until the process is signalled. */
export async function startApi(configOverrides) {
  await ensureDatabase(DEV_DATABASE_URL).catch((error) =>
    exitWithMessage(
      `Can't use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL as in .env.example.`,
    ),
  );
  const config = createDevConfig({
    databaseUrl: DEV_DATABASE_URL,
    port: API_PORT,
    allowedOrigins: [`http://localhost:${APP_PORT}`, `http://127.0.0.1:${APP_PORT}`],
    ...configOverrides,
  });
  const server = await createDevServer(
    await createDevDependencies(config, { onMessage: printMessage }),
  );
  await refreshDemo(server.context);
  await server
    .listen()
    .catch((error) =>
      exitWithMessage(`Can't listen on port ${API_PORT} (${error.code}). Set PORT to a free one.`),
    );
  await server.startTasks();
  closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  });
  return config;
}
