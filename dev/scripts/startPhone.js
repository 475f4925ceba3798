import { lanNetwork } from 'lan-network';
import { API_PORT, startApi } from './startApi.js';
import { startExpo } from './startExpo.js';

const { address } = await lanNetwork();
const { publicUrl } = await startApi({
  host: '0.0.0.0',
  publicUrl: `http://${address}:${API_PORT}`,
});
console.log(
  `The dev API, with its test logins and inbox, is open to your local network at ${publicUrl}`,
);
await startExpo(new URL('../../mobile', import.meta.url), ['--lan'], {
  env: { EXPO_PUBLIC_API_URL: publicUrl },
  stdio: 'inherit',
});
