import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listNotifications, markNotificationsRead } from '../api/inbox.js';
import { getNotificationRoute } from '../utils/notifications.js';
import { useCounts } from './account.js';
import { refreshQueries } from './queryCache.js';
import { useIsForeground } from './useIsForeground.js';
import { usePagedList } from './usePagedList.js';

export const useNotifications = () => usePagedList(['notifications'], listNotifications);

/** Takes `{ id }`, `{ jobId }`, or `{}` for all. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (selection) => markNotificationsRead(selection),
    onSuccess: () => refreshQueries(queryClient, [['notifications'], ['counts']]),
  });
}

/** Marks a job's notifications as read while the job is on screen. */
export function useJobReadReceipt(jobId) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { unreadNotificationCount } = useCounts();
  const { mutate: markRead } = useMarkNotificationsRead();
  useEffect(() => {
    if (isFocused && isForeground && unreadNotificationCount > 0) markRead({ jobId });
  }, [isFocused, isForeground, jobId, markRead, unreadNotificationCount]);
}

export function useOpenNotification() {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkNotificationsRead();
  return (notification) => {
    const { name, params } = getNotificationRoute(notification);
    markRead({ id: notification.id });
    navigation.navigate(name, params, { pop: true });
  };
}
