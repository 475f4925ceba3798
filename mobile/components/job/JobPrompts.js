import { getNoShowTime } from '@embossa/domain/deadlines.js';
import { hasPassed } from '@embossa/domain/instants.js';
import { formatDateTime, formatZonedTime } from '@embossa/domain/timeFormat.js';
import { useNavigation } from '@react-navigation/native';
import { useJobAction } from '../../hooks/jobs.js';
import { canViewerAct, getPartyName } from '../../utils/jobStatusText.js';
import { Button } from '../common/Button.js';
import { Row } from '../common/Layout.js';
import { ErrorNotice, Notice } from '../common/Notice.js';

function TimeProposalPrompt({ job, now }) {
  const acceptTime = useJobAction('acceptTime');
  const declineTime = useJobAction('declineTime');
  const canAccept = canViewerAct(job, 'acceptTime', now);
  return (
    <Notice
      tone="scheduled"
      icon="calendar-outline"
      title={`Proposed: ${formatDateTime(job.proposedAppointmentAt, job.timeZone, now)}`}
      text={`The current time stands unless ${canAccept ? 'you agree' : `${getPartyName(job)} agrees`}.`}
    >
      <Row gap="sm" align="stretch">
        <Button
          label={canAccept ? 'Decline' : 'Withdraw proposal'}
          variant="secondary"
          fill
          isCompact
          needsNetwork
          isLoading={declineTime.isPending}
          onPress={() => declineTime.mutate({ jobId: job.id })}
        />
        {canAccept && (
          <Button
            label="Agree"
            fill
            isCompact
            needsNetwork
            isLoading={acceptTime.isPending}
            onPress={() =>
              acceptTime.mutate({ jobId: job.id, appointmentAt: job.proposedAppointmentAt })
            }
          />
        )}
      </Row>
      <ErrorNotice error={acceptTime.error ?? declineTime.error} />
    </Notice>
  );
}

function LateNotaryPrompt({ job, now, onAction }) {
  if (!canViewerAct(job, 'reportNoShow', now)) {
    return (
      <Notice
        icon="time-outline"
        text={`If ${getPartyName(job)} hasn't started by ${formatZonedTime(getNoShowTime(job), job.timeZone)}, you can end the job with a full refund.`}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title="Still waiting?"
      text="You can end the job and get everything back."
    >
      <Button
        label="Notary didn't come"
        variant="secondary"
        isCompact
        needsNetwork
        onPress={() => onAction('reportNoShow')}
      />
    </Notice>
  );
}

/** What the viewer should answer or know right now, shown below the headline. */
export function JobPrompts({ job, now, onAction }) {
  const navigation = useNavigation();
  const isNotaryLate =
    job.viewerRole === 'client' && job.status === 'scheduled' && hasPassed(job.appointmentAt, now);
  return (
    <>
      {canViewerAct(job, 'declineTime', now) && <TimeProposalPrompt job={job} now={now} />}
      {canViewerAct(job, 'payAgain', now) && (
        <Notice
          tone="danger"
          icon="card-outline"
          text={
            job.status === 'scheduled'
              ? 'The hold on your card has ended. Pay again before the appointment, or the job is cancelled at no charge.'
              : "We couldn't charge your card. Pay again so that your notary gets paid."
          }
        />
      )}
      {job.isOverdueForOffers && (
        <Notice
          tone="warning"
          icon="bulb-outline"
          text="A wider time window or a higher budget helps notaries say yes."
        >
          <Button
            label="Edit job"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('EditJob', { jobId: job.id })}
          />
        </Notice>
      )}
      {canViewerAct(job, 'revertStart', now) && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          text={`${getPartyName(job)} marked this as started ahead of the appointment.`}
        >
          <Button
            label="This hasn't started"
            variant="secondary"
            isCompact
            needsNetwork
            onPress={() => onAction('revertStart')}
          />
        </Notice>
      )}
      {isNotaryLate && <LateNotaryPrompt job={job} now={now} onAction={onAction} />}
    </>
  );
}
