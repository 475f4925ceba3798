import { formatDay, formatTime } from '@embossa/domain/timeFormat.js';
import { Card } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Header } from '../../components/common/Header.js';
import { IconButton } from '../../components/common/IconButton.js';
import { IconTile } from '../../components/common/IconTile.js';
import { Column, Row } from '../../components/common/Layout.js';
import { PagedList } from '../../components/common/PagedList.js';
import { Pill } from '../../components/common/Pill.js';
import { Screen } from '../../components/common/Screen.js';
import { Text } from '../../components/common/Text.js';
import { useCounts } from '../../hooks/account.js';
import {
  useMarkNotificationsRead,
  useNotifications,
  useOpenNotification,
} from '../../hooks/notifications.js';
import { useNow } from '../../hooks/useNow.js';
import { DEVICE_ZONE } from '../../utils/labels.js';
import { getNotificationAppearance } from '../../utils/notifications.js';
import { showErrorToast } from '../../utils/toasts.js';

function NotificationRow({ notification, onPress }) {
  const { icon, tone } = getNotificationAppearance(notification);
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column fill>
          <Text variant="strong">{notification.title}</Text>
          <Text variant="secondary">{notification.body}</Text>
          <Row justify="space-between">
            <Text variant="caption">{formatTime(notification.createdAt, DEVICE_ZONE)}</Text>
            {!notification.isRead && <Pill label="New" tone="primary" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function NotificationHistoryScreen({ navigation }) {
  const now = useNow();
  const list = useNotifications();
  const openNotification = useOpenNotification();
  const markRead = useMarkNotificationsRead();
  const { unreadNotificationCount } = useCounts();
  const markAllButton = (
    <IconButton
      icon="checkmark-done"
      label="Mark all as read"
      onPress={() => markRead.mutate({}, { onError: showErrorToast })}
    />
  );
  const openAlerts = {
    label: 'Choose your alerts',
    variant: 'soft',
    onPress: () => navigation.navigate('Alerts'),
  };

  return (
    <Screen
      header={<Header title="Notifications" right={unreadNotificationCount > 0 && markAllButton} />}
    >
      <PagedList
        list={list}
        getSectionTitle={({ createdAt }) => formatDay(createdAt, DEVICE_ZONE, now)}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new"
            text="Offers, messages and changes to your jobs show up here."
            action={openAlerts}
          />
        }
      />
    </Screen>
  );
}
