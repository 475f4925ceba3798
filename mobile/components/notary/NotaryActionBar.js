import { isEarlyStart } from '@embossa/domain/appointments.js';
import { findActionRefusal } from '@embossa/domain/lifecycle.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useJobAction } from '../../hooks/jobs.js';
import { space } from '../../styles/theme.js';
import { canViewerAct, isNotaryEnRoute } from '../../utils/jobStatusText.js';
import { showErrorToast } from '../../utils/toasts.js';
import { Button } from '../common/Button.js';
import { Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { ChatButton } from '../job/ChatButton.js';

/** The accepted notary's buttons, on Job Detail and on an agenda card. */
export function NotaryActionBar({ job, now, isCompact, onAction }) {
  const navigation = useNavigation();
  const start = useJobAction('start');
  const startRefusal = job.status === 'scheduled' && findActionRefusal(job, 'notary', 'start', now);
  const canAnnounceArrival = canViewerAct(job, 'announceArrival', now);
  const buttonProps = {
    isCompact,
    fill: !canAnnounceArrival,
    style: canAnnounceArrival && styles.oneOfThree,
  };
  const startJob = () =>
    isEarlyStart(job, now)
      ? onAction('start')
      : start.mutate({ jobId: job.id }, { onError: showErrorToast });

  return (
    <>
      {startRefusal && (
        <Text variant="secondary" align="center">
          {startRefusal.message}
        </Text>
      )}
      <Row gap="sm" align="stretch" wrap>
        <ChatButton job={job} {...buttonProps} />
        {canAnnounceArrival && (
          <Button
            label={isNotaryEnRoute(job, now) ? 'Update ETA' : 'On my way'}
            variant="secondary"
            needsNetwork
            onPress={() => onAction('announceArrival')}
            {...buttonProps}
          />
        )}
        {job.status === 'scheduled' && (
          <Button
            label="Start"
            needsNetwork
            disabled={Boolean(startRefusal)}
            isLoading={start.isPending}
            onPress={startJob}
            {...buttonProps}
          />
        )}
        {canViewerAct(job, 'complete', now) && (
          <Button
            label="Complete"
            needsNetwork
            onPress={() => onAction('complete')}
            {...buttonProps}
          />
        )}
        {job.endedAt && (
          <Button
            label="Receipt"
            icon="receipt-outline"
            fill
            onPress={() => navigation.navigate('Receipt', { jobId: job.id })}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Sized by label instead of equally, so that the row wraps under large text.
  oneOfThree: { flexGrow: 1, paddingHorizontal: space.md },
});
