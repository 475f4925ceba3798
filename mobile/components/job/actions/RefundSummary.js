import { formatMoney } from '@embossa/domain/money.js';
import { useAuth } from '../../../context/AuthContext.js';
import { Card } from '../../common/Card.js';
import { ValueRow } from '../../common/ValueRow.js';

/** Shows a result of calculateRefund. */
export function RefundSummary({ refund: { refundedCents, keptCents } }) {
  const isClient = useAuth().user.role === 'client';
  if (refundedCents === 0) return null;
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
