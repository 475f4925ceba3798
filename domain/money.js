import { PLATFORM_FEE_PERCENT } from './limits.js';
import { normalizeForParsing } from './text.js';

const CURRENCY_MARKERS = /^(?:usd|us\$|\$)\s*|\s*(?:usd|dollars?|\$)$/gi;
const DECIMAL_POINT_AMOUNT = /^(?=\.?\d)(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
// A decimal keypad offers only a comma in many regions. One or two digits can't be a thousands group.
const DECIMAL_COMMA_AMOUNT = /^(\d+),(\d{1,2})$/;

/** Rounds half up in integer arithmetic. */
export const calculateFeeCents = (priceCents) =>
  Math.floor((priceCents * PLATFORM_FEE_PERCENT + 50) / 100);

export const calculateTotalCents = (priceCents) => priceCents + calculateFeeCents(priceCents);

/** Returns the cents in a typed dollar amount, or null if `text` is malformed or ambiguous. */
export function parseAmountCents(text) {
  const amount = normalizeForParsing(text).replace(CURRENCY_MARKERS, '');
  const match = DECIMAL_POINT_AMOUNT.exec(amount) ?? DECIMAL_COMMA_AMOUNT.exec(amount);
  if (!match) return null;
  const [, dollars, fraction = ''] = match;
  return Number(dollars.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
}

/** 125000 → "1250.00" */
export const formatDecimal = (cents) => (cents / 100).toFixed(2);

/** 125000 → "$1,250.00" */
export const formatMoney = (cents) => `$${formatDecimal(cents).replace(/\B(?=(\d{3})+\.)/g, ',')}`;

/** 8000 → "$80", 8050 → "$80.50" */
export const formatMoneyShort = (cents) => formatMoney(cents).replace(/\.00$/, '');
