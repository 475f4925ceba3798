import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_MESSAGE_COUNT = 30;

export function Inbox({ devApi, tray }) {
  const notifications = useSyncExternalStore(tray.subscribe, tray.listNotifications);
  const { data: messages = [] } = useQuery({
    queryKey: ['inbox'],
    queryFn: async () => (await devApi.get('/inbox')).data.items.slice(0, VISIBLE_MESSAGE_COUNT),
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <section className="inbox" tabIndex={0} aria-label="Inbox">
      <h2>Inbox</h2>
      {notifications.map((notification) => (
        <button
          key={notification.id}
          type="button"
          className="login"
          onClick={() => tray.openNotification(notification)}
        >
          <small>Push to this tab</small>
          {notification.title}
        </button>
      ))}
      {messages.map(({ channel, to, text }, index) => (
        <p key={index}>
          <small>
            {channel === 'sms' ? 'Text' : 'Email'} to {to}
          </small>
          {text}
        </p>
      ))}
      {messages.length === 0 && <small>Sign-in codes, texts and emails arrive here.</small>}
    </section>
  );
}
