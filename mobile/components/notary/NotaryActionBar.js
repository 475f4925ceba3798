import { isEarlyStart } from '@embossa/domain/appointments.js';
import { findActionRefusal } from '@embossa/domain/lifecycle.js';
import { useNavigation } from '@react-navigation/native';
import { useJobAction } from '../../hooks/jobs.js';
import { canViewerAct } from '../../utils/jobStatusText.js';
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
      <Row gap="sm" align="stretch">
        <ChatButton job={job} isCompact={isCompact} />
        {canViewerAct(job, 'announceArrival', now) && (
          <Button
            label={job.estimatedArrivalAt ? 'Update ETA' : 'On my way'}
            variant="secondary"
            isCompact={isCompact}
            needsNetwork
            onPress={() => onAction('announceArrival')}
          />
        )}
        {job.status === 'scheduled' && (
          <Button
            label="Start"
            fill
            isCompact={isCompact}
            needsNetwork
            disabled={Boolean(startRefusal)}
            isLoading={start.isPending}
            onPress={startJob}
          />
        )}
        {canViewerAct(job, 'complete', now) && (
          <Button
            label="Complete"
            fill
            isCompact={isCompact}
            needsNetwork
            onPress={() => onAction('complete')}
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
