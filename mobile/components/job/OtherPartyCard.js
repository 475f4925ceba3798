import { useNavigation } from '@react-navigation/native';
import { getOtherParty } from '../../utils/jobStatusText.js';
import { ON_FILE_LABELS } from '../../utils/labels.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { PersonRow } from '../common/PersonRow.js';
import { RatingSummary } from '../common/Rating.js';
import { Text } from '../common/Text.js';

export function OtherPartyCard({ job }) {
  const navigation = useNavigation();
  const person = getOtherParty(job);
  if (job.viewerRole === 'notary' || person.isDeleted) {
    return (
      <Card>
        <PersonRow person={person}>
          <Text variant="secondary">
            {job.viewerRole === 'notary' ? 'Your client' : 'Your notary'}
          </Text>
        </PersonRow>
      </Card>
    );
  }
  return (
    <Card onPress={() => navigation.navigate('NotaryProfile', { notaryId: person.id })}>
      <PersonRow person={person} trailing={<Icon name="chevron-forward" size={18} />}>
        <RatingSummary
          notary={person}
          detail={
            person.credentialsOnFile.includes('insurance')
              ? ON_FILE_LABELS.insurance
              : `${person.commissionState} notary`
          }
        />
      </PersonRow>
    </Card>
  );
}
