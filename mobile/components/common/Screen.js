import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../styles/theme.js';
import { FormScrollView } from './FormScrollView.js';
import { OfflineBanner } from './OfflineBanner.js';

/** The frame of every screen: safe areas, `header`, offline banner, content and the sticky `footer`. */
export function Screen({ header, footer, offlineConsequence, children }) {
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home indicator.
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      <OfflineBanner consequence={offlineConsequence} />
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + space.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

export function ScrollContent(props) {
  // tabIndex lets a hardware keyboard scroll content that has no control in it.
  return <FormScrollView tabIndex={0} contentContainerStyle={styles.content} {...props} />;
}

/** Filters that stay in place above a list. */
export function Toolbar({ children }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  toolbar: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
