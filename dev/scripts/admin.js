import { createAdminProgram } from '@embossa/server/admin/commands.js';
import { createDevConfig } from '../server/config.js';
import { createDevDependencies } from '../server/createDevServer.js';
import { DEV_DATABASE_URL } from '../server/databases.js';
import { API_PORT } from './startApi.js';

await createAdminProgram(() =>
  createDevDependencies(createDevConfig({ databaseUrl: DEV_DATABASE_URL, port: API_PORT })),
).parseAsync();
