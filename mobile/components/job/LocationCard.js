import { BOOKED_STATUSES, MODE_LABELS } from '@embossa/domain/catalog.js';
import { isParty } from '@embossa/domain/lifecycle.js';
import { formatLocality } from '@embossa/domain/text.js';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { radii } from '../../styles/theme.js';
import { showErrorToast } from '../../utils/toasts.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Column } from '../common/Layout.js';
import { Notice } from '../common/Notice.js';
import { Text } from '../common/Text.js';
import { DrawnMap } from './DrawnMap.js';

const TRAVELING_ROLES = { mobile: 'notary', in_person: 'client' };

function describeLocation(job) {
  if (job.office) return job.viewerRole === 'notary' ? 'Your office' : "The notary's office";
  if (job.endedAt && job.address) return MODE_LABELS[job.mode];
  if (job.mode === 'in_person') return "The starting point for the trip to the notary's office.";
  if (job.address)
    return job.viewerRole === 'client' ? 'The notary comes here.' : 'You travel here.';
  return isParty(job.viewerRole)
    ? 'The street is no longer shown.'
    : 'Only the accepted notary sees the street.';
}

export function LocationCard({ job }) {
  const { MapView, openDirections } = useServices();
  const location = job.office ?? job;
  const needsDirections =
    BOOKED_STATUSES.includes(job.status) && job.viewerRole === TRAVELING_ROLES[job.mode];
  const showDirections = () =>
    openDirections(location.address).catch(() =>
      showErrorToast({ message: 'No maps app could be opened.' }),
    );

  return (
    <Card title="Place">
      <View aria-hidden style={styles.map}>
        {MapView ? <MapView lat={location.lat} lng={location.lng} /> : <DrawnMap />}
      </View>
      <Column>
        <Text variant="strong" selectable>
          {location.address ?? formatLocality(location)}
        </Text>
        <Text variant="secondary">{describeLocation(job)}</Text>
      </Column>
      {job.arrivalDetails && (
        <Notice icon="lock-closed-outline" title="Arrival details" text={job.arrivalDetails} />
      )}
      {needsDirections && (
        <Button
          label="Directions"
          icon="navigate-outline"
          variant="soft"
          isCompact
          onPress={showDirections}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 130, borderRadius: radii.button, overflow: 'hidden', pointerEvents: 'none' },
});
