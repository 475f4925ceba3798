const APPEARANCES = [
  { types: ['message'], icon: 'chatbubble-outline', tone: 'primary' },
  { types: ['document'], icon: 'document-attach-outline', tone: 'primary' },
  { types: ['new_job'], icon: 'navigate-outline', tone: 'primary' },
  { types: ['offer_received'], icon: 'pricetag-outline', tone: 'primary' },
  {
    types: ['offer_withdrawn', 'offer_declined', 'no_offers', 'hold_released'],
    icon: 'pricetag-outline',
    tone: 'neutral',
  },
  {
    types: ['scheduled', 'time_proposed', 'rescheduled', 'time_declined'],
    icon: 'calendar-outline',
    tone: 'scheduled',
  },
  {
    types: ['first_reminder', 'final_reminder', 'overdue'],
    icon: 'alarm-outline',
    tone: 'scheduled',
  },
  { types: ['en_route'], icon: 'car-outline', tone: 'scheduled' },
  { types: ['started', 'start_reverted'], icon: 'create-outline', tone: 'warning' },
  { types: ['completed'], icon: 'checkmark-circle-outline', tone: 'success' },
  { types: ['payout_paid', 'payment_restored'], icon: 'wallet-outline', tone: 'success' },
  { types: ['reviewed'], icon: 'star-outline', tone: 'warning' },
  {
    types: ['commission_expiring', 'credential_expiring'],
    icon: 'ribbon-outline',
    tone: 'warning',
  },
  { types: ['cancelled', 'payment_due', 'disputed'], icon: 'alert-circle-outline', tone: 'danger' },
];

const DEFAULT_APPEARANCE = { icon: 'notifications-outline', tone: 'neutral' };

export const getNotificationAppearance = ({ type }) =>
  APPEARANCES.find(({ types }) => types.includes(type)) ?? DEFAULT_APPEARANCE;

export function getNotificationRoute({ type, jobId }) {
  if (type === 'commission_expiring') return { name: 'Commission' };
  if (type === 'credential_expiring') return { name: 'Credentials' };
  if (!jobId) return { name: 'Notifications' };
  return { name: type === 'message' ? 'Chat' : 'JobDetail', params: { jobId } };
}

/** True if the screen of `route` already shows what the notification announces. */
export function isShownByRoute({ type, jobId }, route) {
  if (!jobId || route.params?.jobId !== jobId) return false;
  return (
    route.name === 'Chat' || (type !== 'message' && ['JobDetail', 'Payment'].includes(route.name))
  );
}
