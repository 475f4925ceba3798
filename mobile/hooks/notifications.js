import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { listNotifications, markNotificationsRead } from '../api/inbox.js';
import { getNotificationRoute } from '../utils/notifications.js';
import { refreshQueries } from './queryCache.js';
import { usePagedList } from './usePagedList.js';

export const useNotifications = () => usePagedList(['notifications'], listNotifications);

/** Marks the notification with the given id as read, or all of them without one. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => markNotificationsRead(id),
    onSuccess: () => refreshQueries(queryClient, [['notifications'], ['counts']]),
  });
}

export function useOpenNotification() {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkNotificationsRead();
  return (notification) => {
    const { name, params } = getNotificationRoute(notification);
    markRead(notification.id);
    navigation.navigate(name, params, { pop: true });
  };
}
