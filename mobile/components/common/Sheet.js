import { useIsFocused } from '@react-navigation/native';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceProgress } from '../../hooks/useEntranceProgress.js';
import { colors, radii, space } from '../../styles/theme.js';
import { FormScrollView } from './FormScrollView.js';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { OfflineBanner } from './OfflineBanner.js';
import { Text } from './Text.js';

/** A bottom sheet that is open while mounted. `isFullHeight` leaves scrolling to its child. */
export function Sheet({
  title,
  onClose,
  visible = true,
  closesOnBackdrop = true,
  isFullHeight,
  worksOffline,
  children,
  ...modalProps
}) {
  // A modal would otherwise cover a screen that a link or notification opens.
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const translateY = useEntranceProgress().interpolate({
    inputRange: [0, 1],
    outputRange: [48, 0],
  });

  return (
    <Modal
      visible={visible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      {...modalProps}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + space.xl }]}
      >
        {closesOnBackdrop && (
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Animated.View
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text variant="figure" role="heading">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {!worksOffline && <OfflineBanner />}
          {isFullHeight ? (
            children
          ) : (
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
  header: { padding: space.lg, paddingBottom: space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
