import { api } from '@embossa/mobile/api/client.js';
import { readSetting, SETTING_CHANGE_EVENT } from './settings.js';

export const network = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine && !readSetting('isOffline'));
    for (const event of ['online', 'offline', SETTING_CHANGE_EVENT])
      window.addEventListener(event, reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

// The Offline switch must fail requests too, as having no network does.
api.interceptors.request.use(
  (request) => (readSetting('isOffline') ? { ...request, signal: AbortSignal.abort() } : request),
  null,
  { synchronous: true },
);
