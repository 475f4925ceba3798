import { NEW_JOB_SMS_PER_DAY, QUIET_HOURS } from '@embossa/domain/limits.js';
import { formatPhone } from '@embossa/domain/phone.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { Header } from '../../components/common/Header.js';
import { ErrorNotice } from '../../components/common/Notice.js';
import { Pill } from '../../components/common/Pill.js';
import { RadioList } from '../../components/common/RadioList.js';
import { Screen, ScrollContent } from '../../components/common/Screen.js';
import { Text } from '../../components/common/Text.js';
import { useAuth } from '../../context/AuthContext.js';
import { useUpdateAccount } from '../../hooks/account.js';
import { usePushPermission, useRegisterPush } from '../../hooks/push.js';

function DeviceNotificationsCard() {
  const permission = usePushPermission();
  const registerPush = useRegisterPush();
  const isGranted = permission === 'granted';
  return (
    <Card
      title="On this phone"
      accessory={<Pill label={isGranted ? 'On' : 'Off'} tone={isGranted ? 'success' : 'neutral'} />}
    >
      <Text variant="secondary">
        {permission === 'denied'
          ? "Notifications are off in your phone's settings."
          : 'Notifications can show while Embossa runs in the background.'}{' '}
        Everything is also kept under the bell.
      </Text>
      {permission === 'undetermined' && (
        <Button
          label="Allow notifications"
          variant="soft"
          isCompact
          onPress={() => registerPush()}
        />
      )}
    </Card>
  );
}

export function AlertsScreen({ navigation }) {
  const { user } = useAuth();
  const updateAccount = useUpdateAccount();
  const isNotary = user.role === 'notary';
  const options = [
    { value: 'sms', label: 'Text me', detail: formatPhone(user.phone) },
    { value: 'email', label: 'Email me', detail: user.email ?? 'Add an email address first' },
    { value: 'none', label: 'Neither', detail: 'Only in the app' },
  ];

  function selectChannel(alertChannel) {
    if (alertChannel === 'email' && !user.email)
      navigation.navigate('ChangeContact', { channel: 'email', isForAlerts: true });
    else updateAccount.mutate({ alertChannel });
  }

  return (
    <Screen header={<Header title="Alerts" />}>
      <ScrollContent>
        <Card title="When the app is closed">
          <Text variant="secondary">
            Only urgent news:{' '}
            {isNotary
              ? 'new work nearby, an accepted offer'
              : 'a first offer, your notary on the way'}
            , a new time, a cancellation and the last reminder.
          </Text>
          <RadioList
            label="Urgent news"
            options={options}
            value={
              updateAccount.isPending ? updateAccount.variables.alertChannel : user.alertChannel
            }
            onChange={selectChannel}
          />
          <ErrorNotice error={updateAccount.error} />
          {isNotary && (
            <Text variant="caption">
              Texts about new work stop at {NEW_JOB_SMS_PER_DAY} a day, and between{' '}
              {QUIET_HOURS.start - 12} PM and {QUIET_HOURS.end} AM.
            </Text>
          )}
        </Card>
        <DeviceNotificationsCard />
      </ScrollContent>
    </Screen>
  );
}
