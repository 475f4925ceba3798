import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * `closeThen(callback)` closes the Sheet that has `sheetProps`, and then runs `callback`. On iOS it
 * waits for the dismissal, before which no other sheet or picker can be presented.
 */
export function useSheetDismissal(onClose) {
  const [pending, setPending] = useState(null);

  function finishClosing(callback) {
    onClose();
    callback();
  }

  return {
    closeThen: (callback) =>
      Platform.OS === 'ios' ? setPending({ callback }) : finishClosing(callback),
    sheetProps: {
      onClose,
      visible: !pending,
      onDismiss: () => pending && finishClosing(pending.callback),
    },
  };
}
