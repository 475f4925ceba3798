import { BROWSE_RADII_MILES } from '@embossa/domain/limits.js';
import { geocodeSchema } from '@embossa/domain/schemas/jobs.js';
import { formatLocality } from '@embossa/domain/text.js';
import { StyleSheet } from 'react-native';
import { useGeocoder, useLocateDevice } from '../../hooks/locations.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { colors } from '../../styles/theme.js';
import { FormSheet } from '../common/ConfirmSheet.js';
import { fieldStyles } from '../common/Field.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Layout.js';
import { Notice } from '../common/Notice.js';
import { SelectSheet } from '../common/SelectSheet.js';
import { Text } from '../common/Text.js';
import { TextButton } from '../common/TextButton.js';
import { TextField } from '../common/TextField.js';
import { Touchable } from '../common/Touchable.js';

const RADIUS_OPTIONS = BROWSE_RADII_MILES.map((value) => ({ value, label: `${value} miles` }));

function ZipSheet({ origin, locationError, onChange, onClose }) {
  const geocodeAddress = useGeocoder();
  function selectOrigin(nextOrigin) {
    onClose();
    onChange(nextOrigin);
  }
  const form = useValidatedForm({
    schema: geocodeSchema,
    defaultValues: { address: '' },
    onSubmit: async (request) => selectOrigin(await geocodeAddress(request)),
  });

  return (
    <FormSheet
      title="Search near"
      form={form}
      confirmLabel="Search"
      onClose={onClose}
      // On Android, autoFocus runs before the modal can show a keyboard.
      onShow={() => form.focusField('address')}
    >
      {locationError && (
        <Notice tone="warning" icon="locate-outline" text={locationError.message} />
      )}
      <TextField
        control={form.control}
        name="address"
        type="zip"
        label="ZIP code"
        icon="location-outline"
        placeholder={origin?.zip}
        onSubmitEditing={form.submit}
      />
      {origin && (
        <TextButton
          label="Show the newest from anywhere"
          justify="flex-start"
          onPress={() => selectOrigin(null)}
        />
      )}
    </FormSheet>
  );
}

/** `origin` is the geocoded point to search around, or null for anywhere. */
export function SearchAreaBar({ origin, radiusMiles, onOriginChange, onRadiusChange }) {
  const zipSheet = useDisclosure();
  const radiusSheet = useDisclosure();
  const locateDevice = useLocateDevice();
  const searchNearDevice = () =>
    locateDevice.mutate(undefined, {
      onSuccess: ({ location, position }) => onOriginChange({ ...location, ...position }),
      onError: zipSheet.open,
    });

  function selectRadius(miles) {
    onRadiusChange(miles);
    if (!origin) zipSheet.open();
  }

  return (
    <Row gap="sm">
      <Row fill style={[fieldStyles.box, styles.originBox]}>
        <Touchable
          aria-label={`Search near: ${origin ? formatLocality(origin) : 'enter a ZIP code'}`}
          onPress={zipSheet.open}
          style={styles.origin}
        >
          <Row gap="sm">
            <Icon name="location" size={18} tone="primary" />
            <Text numberOfLines={1} color={origin ? colors.text : colors.muted}>
              {origin ? formatLocality(origin) : 'ZIP code'}
            </Text>
          </Row>
        </Touchable>
        <IconButton
          icon="locate-outline"
          label="Use my location"
          isPlain
          disabled={locateDevice.isPending}
          onPress={searchNearDevice}
        />
      </Row>
      <Touchable
        aria-label={`Distance: ${radiusMiles} miles`}
        onPress={radiusSheet.open}
        style={fieldStyles.box}
      >
        <Text variant="strong" color={origin ? colors.text : colors.muted}>
          {radiusMiles} mi
        </Text>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      {zipSheet.isOpen && (
        <ZipSheet
          origin={origin}
          locationError={locateDevice.error}
          onChange={onOriginChange}
          onClose={zipSheet.close}
        />
      )}
      {radiusSheet.isOpen && (
        <SelectSheet
          title="Distance"
          options={RADIUS_OPTIONS}
          value={radiusMiles}
          onChange={selectRadius}
          onClose={radiusSheet.close}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ originBox: { paddingRight: 2, gap: 0 }, origin: { flex: 1 } });
