import { openCalendarForm } from './calendar.js';
import { DateTimePicker } from './DateTimePicker.js';
import { clearCache, shareFile, uploadFile } from './fileTransfer.js';
import { playSuccessHaptic } from './haptics.js';
import { readPosition } from './location.js';
import { isMapAvailable, MapView, openDirections } from './maps.js';
import { createNetworkService } from './network.js';
import { pickFile } from './pickers.js';
import { createPushService } from './push.js';
import { tokenStore } from './tokenStore.js';
import { WebPage } from './WebPage.js';

/** Everything that App needs from the device. Each module documents its part of the interface. */
export const createPhoneServices = (serverUrl) => ({
  serverUrl,
  tokenStore,
  network: createNetworkService(serverUrl),
  push: createPushService(),
  files: { pickFile, uploadFile, shareFile, clearCache },
  readPosition,
  openCalendarForm,
  openDirections,
  playSuccessHaptic,
  MapView: isMapAvailable() ? MapView : null,
  WebPage,
  DateTimePicker,
});
