import { formatCount, formatLocality } from '@embossa/domain/text.js';
import { getZoneName } from '@embossa/domain/timeZones.js';
import { useController } from 'react-hook-form';
import { useLiveGeocode, useLocateDevice, useRecentAddresses } from '../../hooks/locations.js';
import { useNow } from '../../hooks/useNow.js';
import { buildGeocodeRequest, replaceLocality } from '../../utils/jobForm.js';
import { joinDetails, splitAddress } from '../../utils/labels.js';
import { Chip } from '../common/Chip.js';
import { Row } from '../common/Layout.js';
import { ErrorNotice, Notice } from '../common/Notice.js';
import { TextField } from '../common/TextField.js';

function GeocodeResult({ query: { data: location, error } }) {
  const now = useNow();
  if (location) {
    const { notaryCount, timeZone } = location;
    const coverage =
      notaryCount > 0
        ? `${formatCount(notaryCount, 'notary serves', 'notaries serve')} this area`
        : 'No notaries serve this area yet. You can still post.';
    return (
      <Notice
        role="status"
        tone="success"
        icon="checkmark-circle"
        title={joinDetails(formatLocality(location), getZoneName(now, timeZone))}
        text={coverage}
      />
    );
  }
  return (
    error?.isRefusal && (
      <Notice
        role="status"
        tone="warning"
        icon="alert-circle-outline"
        title={error.message}
        text={error.code === 'address_not_found' && error.fields.address}
      />
    )
  );
}

export function AddressField({ control, mode }) {
  const {
    field: { value: address, onChange },
    fieldState,
  } = useController({ control, name: 'address' });
  const geocode = useLiveGeocode(buildGeocodeRequest({ address, mode }));
  const recentAddresses = useRecentAddresses().filter(
    (recent) => mode === 'in_person' || splitAddress(recent.address).street,
  );
  const locateDevice = useLocateDevice();

  const fillLocality = ({ location }) => onChange(replaceLocality(address, location));

  return (
    <>
      <TextField
        control={control}
        name="address"
        type="address"
        label="Street, city and ZIP"
        icon="location-outline"
        hint={mode === 'in_person' && "Where you'll start from. A ZIP code is enough."}
      />
      {!fieldState.error && <GeocodeResult query={geocode} />}
      {!geocode.data && (
        <>
          <Row gap="sm" wrap>
            <Chip
              icon="locate-outline"
              label={locateDevice.isPending ? 'Locating…' : 'Use my location'}
              onPress={() => locateDevice.mutate(undefined, { onSuccess: fillLocality })}
            />
            {!address &&
              recentAddresses.map((recent) => (
                <Chip
                  key={recent.address}
                  icon="time-outline"
                  label={recent.address}
                  onPress={() => onChange(recent.address)}
                />
              ))}
          </Row>
          <ErrorNotice error={locateDevice.error} />
        </>
      )}
    </>
  );
}
