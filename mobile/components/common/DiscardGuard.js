import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet.js';

/** Asks before the screen is left with unsaved changes, by any button or gesture. */
export function DiscardGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      title="Discard your changes?"
      text="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      needsNetwork={false}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
