import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { EmptyState } from '../components/common/EmptyState.js';
import { colors } from '../styles/theme.js';

const renderOverlay = (content) => (
  <View style={[StyleSheet.absoluteFill, styles.overlay]}>{content}</View>
);

/** Shows `url`, and calls `onNavigate` with each address that the page goes to. */
export function WebPage({ title, url, onNavigate }) {
  // Remounting retries even a first load that failed, which reload() can't do on iOS.
  const [attemptCount, setAttemptCount] = useState(1);
  const retry = {
    label: 'Retry',
    icon: 'refresh',
    onPress: () => setAttemptCount(attemptCount + 1),
  };
  return (
    <WebView
      key={attemptCount}
      source={{ uri: url }}
      accessibilityLabel={title}
      // Neither card pages nor documents may stay in the web view's cache.
      incognito
      startInLoadingState
      onContentProcessDidTerminate={retry.onPress}
      onRenderProcessGone={retry.onPress}
      onNavigationStateChange={(state) => onNavigate?.(state.url)}
      renderLoading={() =>
        renderOverlay(<ActivityIndicator aria-label="Loading" color={colors.primary} />)
      }
      renderError={() =>
        renderOverlay(
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="That didn't load"
            text="Check your connection and try again."
            action={retry}
          />,
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', backgroundColor: colors.page },
});
