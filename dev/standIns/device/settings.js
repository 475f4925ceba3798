// The state of the simulated device. sessionStorage is per tab, so each tab is its own phone.

export const SETTING_CHANGE_EVENT = 'embossa:setting';

export const readSetting = (name) => JSON.parse(sessionStorage.getItem(name));

export function writeSetting(name, value) {
  sessionStorage.setItem(name, JSON.stringify(value));
  window.dispatchEvent(new Event(SETTING_CHANGE_EVENT));
}
