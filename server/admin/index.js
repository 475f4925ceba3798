import { loadDependencies } from '../dependencies.js';
import { createAdminProgram } from './commands.js';

await createAdminProgram(loadDependencies).parseAsync();
