import { EmptyState } from './EmptyState.js';
import { Header } from './Header.js';
import { Screen, ScrollContent } from './Screen.js';

/** A whole screen for one EmptyState. */
export function MessageScreen({ screenTitle, ...props }) {
  return (
    <Screen header={<Header title={screenTitle} />}>
      <ScrollContent>
        <EmptyState {...props} />
      </ScrollContent>
    </Screen>
  );
}
