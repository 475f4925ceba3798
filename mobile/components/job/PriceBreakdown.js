import { PLATFORM_FEE_PERCENT } from '@embossa/domain/limits.js';
import { formatMoney } from '@embossa/domain/money.js';
import { ValueRow } from '../common/ValueRow.js';

export function PriceBreakdown({ offer: { priceCents, travelCents, feeCents } }) {
  return (
    <>
      <ValueRow
        label="Offer price"
        detail={travelCents && `Includes ${formatMoney(travelCents)} for travel`}
        value={formatMoney(priceCents)}
      />
      <ValueRow label={`Platform fee (${PLATFORM_FEE_PERCENT}%)`} value={formatMoney(feeCents)} />
    </>
  );
}
