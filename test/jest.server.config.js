export default {
  roots: ['domain', 'server'],
  testEnvironment: 'node',
  transform: {},
  testTimeout: 60_000,
  // Each worker's server holds up to 28 connections, and PostgreSQL allows 100 by default.
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
};
