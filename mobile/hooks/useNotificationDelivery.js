import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { useSocketEvent } from '../context/SocketContext.js';
import { getNotificationAppearance, isShownByRoute } from '../utils/notifications.js';
import { showToast } from '../utils/toasts.js';
import { useOpenNotification } from './notifications.js';
import { usePushPermission, useRegisterPush } from './push.js';
import { useIsForeground } from './useIsForeground.js';

/** Shows incoming notifications, and follows taps on them. Mounted once per session. */
export function useNotificationDelivery(navigationRef) {
  const { push } = useServices();
  const isForeground = useIsForeground();
  const permission = usePushPermission();
  const registerPush = useRegisterPush();
  const openNotification = useOpenNotification();

  function showBanner(notification) {
    if (isShownByRoute(notification, navigationRef.getCurrentRoute())) return;
    const { icon } = getNotificationAppearance(notification);
    showToast({
      title: notification.title,
      text: notification.body,
      icon,
      onPress: () => openNotification(notification),
    });
  }

  useSocketEvent('notification:new', (notification) =>
    isForeground ? showBanner(notification) : push.present(notification),
  );

  const onReceive = useEffectEvent(showBanner);
  const onOpen = useEffectEvent(openNotification);
  useEffect(() => push.onReceive((notification) => onReceive(notification)), [push]);
  useEffect(() => push.onOpen((notification) => onOpen(notification)), [push]);

  // The token can change between launches, and sign-out removes it from the account.
  useEffect(() => {
    if (permission === 'granted') registerPush();
  }, [permission, registerPush]);
}
