import { useAuth } from '../context/AuthContext.js';
import { showErrorToast } from '../utils/toasts.js';
import { useDevicePosition, useLocateDevice } from './locations.js';
import { useStoredState } from './useStoredState.js';

/** Where Nearby Jobs measures from: the device if it is permitted and preferred, else the base ZIP. */
export function useNotaryOrigin() {
  const { user } = useAuth();
  const [preferredSource, setPreferredSource] = useStoredState('nearbySource', 'device');
  const { data: position } = useDevicePosition();
  const locateDevice = useLocateDevice();
  const usesDevice = preferredSource === 'device' && Boolean(position);

  function selectSource(source) {
    setPreferredSource(source);
    if (source === 'device') locateDevice.mutate(undefined, { onError: showErrorToast });
  }

  return {
    origin: usesDevice ? position : { lat: user.baseLat, lng: user.baseLng },
    source: usesDevice ? 'device' : 'base',
    selectSource,
  };
}
