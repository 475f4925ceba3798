import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState.js';
import { Header } from './Header.js';
import { Screen, ScrollContent } from './Screen.js';
import { Skeleton } from './Skeleton.js';

/** What to show in place of a query that has no data: it is offline, failed or loading. */
export function QueryFallback({ query, notFoundAction }) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="Not saved on this phone"
        text="This loads by itself once you're back online."
      />
    );
  }
  if (query.error?.status === 404) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={query.error.message}
        text="It may have ended, or been removed or blocked."
        action={notFoundAction}
      />
    );
  }
  if (query.isError) {
    const retry = {
      label: 'Retry',
      icon: 'refresh',
      isLoading: query.isFetching,
      onPress: () => query.refetch(),
    };
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="That didn't load"
        text={query.error.message}
        action={retry}
      />
    );
  }
  return <Skeleton />;
}

/** A whole screen for QueryFallback. */
export function FallbackScreen({ title, query, notFoundAction }) {
  const navigation = useNavigation();
  const goBack = { label: 'Go back', variant: 'soft', onPress: () => navigation.goBack() };
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <QueryFallback query={query} notFoundAction={notFoundAction ?? goBack} />
      </ScrollContent>
    </Screen>
  );
}
