import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, shadows, space } from '../../styles/theme.js';
import { IconTile } from './IconTile.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// Clears the header, so that a toast never covers Back, the menu or the bell.
const TOP_OFFSET = 64;

function renderToast({ text1, text2, isVisible, onPress, props }) {
  if (!isVisible) return null;
  return (
    <View role="status" aria-live="polite" style={styles.container}>
      <Touchable onPress={onPress} style={styles.toast}>
        <Row>
          <IconTile icon={props.icon} tone={props.tone} size={38} />
          <Column fill>
            <Text variant="strong" color={colors.onDark}>
              {text1}
            </Text>
            {Boolean(text2) && (
              <Text variant="secondary" color={colors.onDarkMuted} numberOfLines={3}>
                {text2}
              </Text>
            )}
          </Column>
        </Row>
      </Touchable>
    </View>
  );
}

const TOAST_CONFIG = { banner: renderToast };

export function ToastHost() {
  return (
    <Toast config={TOAST_CONFIG} type="banner" topOffset={useSafeAreaInsets().top + TOP_OFFSET} />
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', marginHorizontal: space.sm },
  toast: {
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.navyDeep,
    boxShadow: shadows.raised,
  },
});
