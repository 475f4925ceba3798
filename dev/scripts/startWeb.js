import pRetry from 'p-retry';
import { API_PORT, APP_PORT, startApi } from './startApi.js';
import { startExpo } from './startExpo.js';

const APP_URL = `http://localhost:${APP_PORT}`;

async function buildBundle() {
  const page = await pRetry(() => fetch(APP_URL), { retries: 240, factor: 1, minTimeout: 500 });
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await page.text());
  await (await fetch(new URL(bundlePath, APP_URL))).arrayBuffer();
}

await startApi();
console.log('Building the app. The first build takes about half a minute.');
startExpo(new URL('..', import.meta.url), ['--localhost'], {
  env: {
    EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}`,
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  },
  stdio: ['pipe', 'ignore', 'inherit'],
});
await buildBundle();
console.log(`\nOpen ${APP_URL}\n\nSign-in codes appear below. Ctrl-C stops everything.`);
