import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ||
  CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildWebApp.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-sync'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.js', timeout: 1_800_000 },
    { name: 'bench', testMatch: 'bench.js', timeout: 1_800_000 },
  ],
});
