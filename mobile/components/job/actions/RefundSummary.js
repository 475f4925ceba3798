import { calculateRefund } from '@embossa/domain/cancellations.js';
import { formatMoney } from '@embossa/domain/money.js';
import { Card } from '../../common/Card.js';
import { ValueRow } from '../../common/ValueRow.js';

/** The exact amounts that ending `job` for `cancelReason` leads to. */
export function RefundSummary({ job, cancelReason }) {
  const { refundedCents, keptCents } = calculateRefund(job, cancelReason);
  if (refundedCents === 0) return null;
  const isClient = job.viewerRole === 'client';
  return (
    <Card>
      <ValueRow
        isTotal
        label={isClient ? 'Your refund' : "Client's refund"}
        value={formatMoney(refundedCents)}
        tone="success"
      />
      {keptCents > 0 && <ValueRow label="Platform fee kept" value={formatMoney(keptCents)} />}
      {!isClient && <ValueRow label="You earn" value={formatMoney(0)} />}
    </Card>
  );
}
