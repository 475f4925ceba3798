import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False with no network, and also while the server can't be reached. */
export const useIsOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
