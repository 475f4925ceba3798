import { CREDENTIAL_LABELS } from '@embossa/domain/catalog.js';
import {
  COMMISSION_EXPIRED_MESSAGE,
  isCommissionExpired,
  isExpiringSoon,
} from '@embossa/domain/commission.js';
import { formatDate } from '@embossa/domain/timeFormat.js';
import { useNavigation } from '@react-navigation/native';
import { useAuth } from '../../context/AuthContext.js';
import { useCredentials } from '../../hooks/notaries.js';
import { useNow } from '../../hooks/useNow.js';
import { Notice } from '../common/Notice.js';

export function CommissionNotice() {
  const navigation = useNavigation();
  const now = useNow();
  const { user } = useAuth();
  const { commissionExpiry, timeZone } = user;
  const sharedProps = {
    icon: 'alert-circle-outline',
    onPress: () => navigation.navigate('Commission'),
  };

  if (isCommissionExpired(user, now)) {
    return (
      <Notice
        tone="danger"
        title={`Your commission ended on ${formatDate(commissionExpiry)}.`}
        text={COMMISSION_EXPIRED_MESSAGE}
        {...sharedProps}
      />
    );
  }
  if (!isExpiringSoon(commissionExpiry, timeZone, now)) return null;
  return (
    <Notice
      tone="warning"
      title={`Your commission ends on ${formatDate(commissionExpiry, 'MMM d')}.`}
      text="Update it once you renew."
      {...sharedProps}
    />
  );
}

const hasRenewal = (credential, credentials) =>
  credential.kind !== 'other' &&
  credentials.some(
    ({ kind, expiry }) =>
      kind === credential.kind && (expiry === null || expiry > credential.expiry),
  );

export function CredentialNotices() {
  const navigation = useNavigation();
  const now = useNow();
  const { user } = useAuth();
  const { items } = useCredentials();
  return items
    .filter(
      (credential) =>
        isExpiringSoon(credential.expiry, user.timeZone, now) && !hasRenewal(credential, items),
    )
    .map(({ id, kind, expiry }) => (
      <Notice
        key={id}
        tone="warning"
        icon="alert-circle-outline"
        title={`${CREDENTIAL_LABELS[kind]} ends on ${formatDate(expiry, 'MMM d')}.`}
        text="Add the renewal to keep it on your profile."
        onPress={() => navigation.navigate('Credentials')}
      />
    ));
}
