import { getFreeCancellationDeadline } from '@embossa/domain/cancellations.js';
import { hasPassed } from '@embossa/domain/instants.js';
import { formatMoney } from '@embossa/domain/money.js';
import { formatDay, formatZonedTime } from '@embossa/domain/timeFormat.js';
import {
  describePayout,
  getAcceptedOffer,
  summarizeEarning,
  summarizePayment,
} from '../../utils/paymentText.js';
import { Card } from '../common/Card.js';
import { Divider } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { Pill } from '../common/Pill.js';
import { ValueRow } from '../common/ValueRow.js';
import { PriceBreakdown } from './PriceBreakdown.js';

export function CancellationTerms({ job, offer, now }) {
  const deadline = getFreeCancellationDeadline(job);
  const remainder = `everything but the ${formatMoney(offer.feeCents)} fee comes back.`;
  if (hasPassed(deadline, now))
    return (
      <ListRow
        tile="refresh-outline"
        tone="warning"
        title="Free cancellation has passed"
        detail={`If you cancel, ${remainder}`}
      />
    );
  return (
    <ListRow
      tile="refresh-outline"
      tone="success"
      title={`Free to cancel until ${formatDay(deadline, job.timeZone)}`}
      detail={`From ${formatZonedTime(deadline, job.timeZone)} that day, ${remainder}`}
    />
  );
}

export function MoneyCard({ job, now }) {
  const offer = getAcceptedOffer(job);
  const { label, tone, totalLabel, totalCents, refundedCents } = summarizePayment(job);
  const earning = summarizeEarning(job);
  const isClient = job.viewerRole === 'client';
  return (
    <Card title="Payment" accessory={<Pill label={label} tone={tone} />} testID="Payment">
      <PriceBreakdown offer={offer} />
      {refundedCents && (
        <ValueRow label="Refund" value={formatMoney(refundedCents)} tone="success" />
      )}
      {!isClient && (
        <ValueRow
          label={totalLabel}
          detail="On the client's card"
          value={formatMoney(totalCents)}
        />
      )}
      <Divider />
      {isClient ? (
        <ValueRow isTotal label={totalLabel} value={formatMoney(totalCents)} />
      ) : (
        <ValueRow
          isTotal
          label={earning.label}
          detail={job.payout && describePayout(job.payout, job.timeZone)}
          value={formatMoney(earning.cents)}
        />
      )}
      {isClient && job.status === 'scheduled' && !job.isPaymentDue && (
        <CancellationTerms job={job} offer={offer} now={now} />
      )}
    </Card>
  );
}
