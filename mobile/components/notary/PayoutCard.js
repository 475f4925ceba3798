import { formatMoney } from '@embossa/domain/money.js';
import { formatDay } from '@embossa/domain/timeFormat.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme.js';
import { getDocumentIcon } from '../../utils/icons.js';
import { joinDetails } from '../../utils/labels.js';
import { Card } from '../common/Card.js';
import { Column } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { Pill } from '../common/Pill.js';
import { Text } from '../common/Text.js';

const PAYOUT_STATUSES = {
  pending: { label: 'Pending', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  disputed: { label: 'Disputed', tone: 'danger' },
};

export function PayoutCard({ payout, timeZone, now }) {
  const navigation = useNavigation();
  const { jobId, documentType, earnedAt, paidAt } = payout;
  const detail = joinDetails(
    formatDay(earnedAt, timeZone, now, 'MMM d'),
    paidAt && `sent ${formatDay(paidAt, timeZone, undefined, 'MMM d')}`,
  );
  return (
    <Card onPress={() => navigation.navigate('Receipt', { jobId })} style={styles.card}>
      <ListRow tile={getDocumentIcon(documentType)} title={documentType} detail={detail}>
        <Column align="flex-end">
          <Text variant="strong" maxFontSizeMultiplier={1.3}>
            {formatMoney(payout.amountCents)}
          </Text>
          <Pill {...PAYOUT_STATUSES[payout.isDisputed ? 'disputed' : payout.status]} />
        </Column>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
