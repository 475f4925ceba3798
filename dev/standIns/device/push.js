import { readSetting, writeSetting } from './settings.js';

async function readPermission() {
  if (readSetting('deniesPermissions')) return 'denied';
  return readSetting('pushToken') ? 'granted' : 'undetermined';
}

/** A PushService whose notification tray is drawn by the dev panel. */
export function createPushStandIn() {
  const events = new EventTarget();
  let trayNotifications = [];
  const emitEvent = (type, detail) => events.dispatchEvent(new CustomEvent(type, { detail }));
  const createSubscriber = (type) => (handler) => {
    const listener = ({ detail }) => handler(detail);
    events.addEventListener(type, listener);
    return () => events.removeEventListener(type, listener);
  };

  function setTray(notifications) {
    trayNotifications = notifications;
    emitEvent('trayChange');
  }

  async function present(notification) {
    if ((await readPermission()) === 'granted') setTray([notification, ...trayNotifications]);
  }

  return {
    readPermission,
    present,
    onReceive: createSubscriber('receive'),
    onOpen: createSubscriber('open'),
    async register() {
      if (readSetting('deniesPermissions')) return null;
      writeSetting('pushToken', readSetting('pushToken') ?? `browser-${crypto.randomUUID()}`);
      return readSetting('pushToken');
    },
    unregister: async () => setTray([]),

    tray: {
      subscribe: createSubscriber('trayChange'),
      listNotifications: () => trayNotifications,
      openNotification(notification) {
        setTray(trayNotifications.filter((other) => other !== notification));
        emitEvent('open', notification);
      },
      emitTestNotification() {
        emitEvent('receive', {
          id: crypto.randomUUID(),
          type: 'test',
          title: 'Test notification',
          body: 'Tap to open your notifications.',
        });
      },
    },
  };
}
