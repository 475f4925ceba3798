import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAuth } from '../../context/AuthContext.js';
import { useCounts } from '../../hooks/account.js';
import { space, TOUCH_TARGET } from '../../styles/theme.js';
import { Button } from './Button.js';
import { IconButton } from './IconButton.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

export function BackButton({ onPress }) {
  const navigation = useNavigation();
  return (
    <IconButton icon="chevron-back" label="Back" onPress={onPress ?? (() => navigation.goBack())} />
  );
}

/** The header of a pushed screen. `children` replace the centered title. */
export function Header({ title, left = <BackButton />, right, children }) {
  return (
    <Row gap="sm" style={styles.header}>
      <View style={styles.side}>{left}</View>
      <Column fill>
        {children ?? (
          <Text variant="heading" role="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        )}
      </Column>
      <View style={styles.side}>{right}</View>
    </Row>
  );
}

function NotificationBell() {
  const navigation = useNavigation();
  const { unreadNotificationCount: count } = useCounts();
  return (
    <IconButton
      icon="notifications-outline"
      label={count ? `Notifications, ${count} unread` : 'Notifications'}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

export function TabHeader({ title }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  return (
    <Row justify="space-between" style={styles.header}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {user ? (
        <NotificationBell />
      ) : (
        <Button
          label="Sign in"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.md },
  side: { width: TOUCH_TARGET },
});
