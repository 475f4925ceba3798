import { STATE_NAMES } from '@embossa/domain/states.js';
import { formatLocality } from '@embossa/domain/text.js';
import { describeCommission, ON_FILE_LABELS } from '../../utils/labels.js';
import { Card, RowGroup } from '../common/Card.js';
import { Row } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { Pill } from '../common/Pill.js';
import { Text } from '../common/Text.js';

export function NotaryFacts({ notary }) {
  const { bio, credentialsOnFile, isCommissionExpired, languages, office } = notary;
  return (
    <>
      {bio && (
        <Card title="About">
          <Text>{bio}</Text>
        </Card>
      )}
      <RowGroup>
        <ListRow
          tile="ribbon-outline"
          tone={isCommissionExpired ? 'danger' : 'primary'}
          title={isCommissionExpired ? 'Commission expired' : 'Commission'}
          detail={describeCommission(notary)}
        />
        <ListRow
          tile="navigate-outline"
          title="Service area"
          detail={`${notary.serviceRadiusMiles} mi around ${formatLocality(notary)}`}
        />
        {office && (
          <ListRow tile="business-outline" title="Office" detail={formatLocality(office)} />
        )}
        {languages.length > 0 && (
          <ListRow tile="language-outline" title="Languages" detail={languages.join(', ')} />
        )}
      </RowGroup>
      <Card title="Credentials">
        <Row gap="xs" wrap>
          {credentialsOnFile.map((kind) => (
            <Pill
              key={kind}
              label={ON_FILE_LABELS[kind]}
              icon="document-text-outline"
              tone="success"
            />
          ))}
          {credentialsOnFile.length === 0 && <Pill label="No documents on file" />}
        </Row>
        <Text variant="caption">{`The notary supplies these, and Embossa doesn't check them. You can look the commission up with ${STATE_NAMES[notary.commissionState]}.`}</Text>
      </Card>
    </>
  );
}
