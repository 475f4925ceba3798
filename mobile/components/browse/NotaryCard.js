import { DEFAULT_LANGUAGE } from '@embossa/domain/catalog.js';
import { formatCount } from '@embossa/domain/text.js';
import { useNavigation } from '@react-navigation/native';
import { ON_FILE_LABELS } from '../../utils/labels.js';
import { Card } from '../common/Card.js';
import { Row } from '../common/Layout.js';
import { PersonRow } from '../common/PersonRow.js';
import { DistancePill, Pill } from '../common/Pill.js';
import { RatingSummary } from '../common/Rating.js';

export function NotaryCard({ notary, origin }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('NotaryProfile', { notaryId: notary.id })}>
      <PersonRow person={notary} accessory={<DistancePill from={origin} to={notary} />}>
        <RatingSummary
          notary={notary}
          detail={notary.completedCount && formatCount(notary.completedCount, 'signing')}
        />
      </PersonRow>
      <Row gap="xs" wrap>
        {notary.isCommissionExpired && <Pill label="Commission expired" tone="danger" />}
        {notary.credentialsOnFile.includes('insurance') && (
          <Pill label={ON_FILE_LABELS.insurance} icon="document-text-outline" tone="success" />
        )}
        <Pill label={`${notary.city}, ${notary.state}`} />
        {notary.office && <Pill label="Office" />}
        {notary.languages
          .filter((language) => language !== DEFAULT_LANGUAGE)
          .map((language) => (
            <Pill key={language} label={language} />
          ))}
      </Row>
    </Card>
  );
}
