import axios from 'axios';
import { configureApi } from './client.js';

const PROBE_INTERVAL_MS = 3000;
const PROBE_TIMEOUT_MS = 8000;

/**
 * Calls `setOnline` with whether the device has a network and the server answers. The server is
 * probed after a request or the socket fails, and until it answers again.
 */
export function monitorConnectivity({ serverUrl, network }, setOnline) {
  let isDeviceConnected = true;
  let isServerReachable = true;
  let isStopped = false;
  let probeTimer;
  const publishState = () => setOnline(isDeviceConnected && isServerReachable);

  async function probeServer() {
    isServerReachable = await axios
      .get(`${serverUrl}/health/live`, { timeout: PROBE_TIMEOUT_MS })
      .then(
        () => true,
        () => false,
      );
    if (isStopped) return;
    publishState();
    clearTimeout(probeTimer);
    if (!isServerReachable) probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
  }

  publishState();
  configureApi({ onNetworkError: probeServer });
  const unsubscribe = network.subscribe((isConnected) => {
    isDeviceConnected = isConnected;
    publishState();
    if (isConnected && !isServerReachable) probeServer();
  });

  return () => {
    isStopped = true;
    clearTimeout(probeTimer);
    unsubscribe();
  };
}
