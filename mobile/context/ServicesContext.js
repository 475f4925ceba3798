import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, use, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { configureApi } from '../api/client.js';
import { monitorConnectivity } from '../api/connectivity.js';

const ServicesContext = createContext(null);

/** The device services that the entry point handed to App. services/index.js lists them. */
export const useServices = () => use(ServicesContext);

export function ServicesProvider({ services, children }) {
  // A layout effect runs before the effects in which descendants make their first request.
  useLayoutEffect(() => {
    configureApi({ serverUrl: services.serverUrl });
    const stopMonitoring = monitorConnectivity(services, (isOnline) =>
      onlineManager.setOnline(isOnline),
    );
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      stopMonitoring();
      subscription.remove();
    };
  }, [services]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
}
