import { pickFile } from '@embossa/mobile/services/pickers.js';
import { showToast } from '@embossa/mobile/utils/toasts.js';
import { DateTimePicker } from './DateTimePicker.js';
import { shareFile, uploadFile } from './fileTransfer.js';
import { network } from './network.js';
import { createPushStandIn } from './push.js';
import { readSetting, writeSetting } from './settings.js';
import { WebPage } from './WebPage.js';

const DOWNTOWN_AUSTIN = { lat: 30.271, lng: -97.743 };

const tokenStore = {
  readSession: async () => readSetting('session'),
  writeSession: async (session) => writeSetting('session', session),
  clearSession: async () => writeSetting('session', null),
};

async function readPosition({ shouldPrompt }) {
  if (shouldPrompt) writeSetting('wasLocationRequested', true);
  return readSetting('wasLocationRequested') && !readSetting('deniesPermissions')
    ? DOWNTOWN_AUSTIN
    : null;
}

/** The browser's counterpart of mobile/services/index.js. The file pickers are the phone's own. */
export const createBrowserServices = (serverUrl) => ({
  serverUrl,
  tokenStore,
  network,
  push: createPushStandIn(),
  files: { pickFile, uploadFile, shareFile, clearCache: async () => {} },
  readPosition,
  openDirections: async (address) =>
    showToast({ title: 'A phone opens its maps app', text: address, icon: 'navigate-outline' }),
  playSuccessHaptic() {},
  openCalendarForm: null,
  MapView: null,
  WebPage,
  DateTimePicker,
});
