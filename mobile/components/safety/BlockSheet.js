import { calculateRefund, getPartyCancelReason } from '@embossa/domain/cancellations.js';
import { formatCount, getFirstName } from '@embossa/domain/text.js';
import { useState } from 'react';
import { useAllActiveJobs } from '../../hooks/jobs.js';
import { useBlockUser } from '../../hooks/safety.js';
import { useNow } from '../../hooks/useNow.js';
import { canViewerAct, getOtherParty } from '../../utils/jobStatusText.js';
import { showToast } from '../../utils/toasts.js';
import { Checkbox } from '../common/Checkbox.js';
import { ConfirmSheet } from '../common/ConfirmSheet.js';
import { Notice } from '../common/Notice.js';
import { RefundSummary } from '../job/actions/RefundSummary.js';

function sumRefunds(jobs, now) {
  const refunds = jobs.map((job) =>
    calculateRefund(job, getPartyCancelReason(job, job.viewerRole, now)),
  );
  const sumField = (field) => refunds.reduce((total, refund) => total + refund[field], 0);
  return { refundedCents: sumField('refundedCents'), keptCents: sumField('keptCents') };
}

function EndingSummary({ jobs }) {
  const now = useNow();
  const cancelledJobs = jobs.filter((job) => canViewerAct(job, 'cancelOnBlock', now));
  return (
    <>
      <RefundSummary refund={sumRefunds(cancelledJobs, now)} />
      {cancelledJobs.length < jobs.length && (
        <Notice text="A signing in progress goes to Embossa support, who charge or refund it. Its chat closes now." />
      )}
    </>
  );
}

export function BlockSheet({ person, onClose }) {
  const blockUser = useBlockUser();
  const [cancelBookedJobs, setCancelBookedJobs] = useState(false);
  const sharedJobs = useAllActiveJobs().filter((job) => getOtherParty(job)?.id === person.id);
  const name = getFirstName(person.displayName);

  function handleBlocked() {
    onClose();
    showToast({
      title: `${name} is blocked`,
      text: 'You can undo this under Profile, Blocked people.',
    });
  }

  return (
    <ConfirmSheet
      title={`Block ${name}?`}
      text="You won't see each other's listings or be able to message, and pending offers between you are declined."
      confirmLabel="Block"
      isDestructive
      isLoading={blockUser.isPending}
      error={blockUser.error}
      onConfirm={() =>
        blockUser.mutate({ userId: person.id, cancelBookedJobs }, { onSuccess: handleBlocked })
      }
      onClose={onClose}
    >
      {sharedJobs.length > 0 && (
        <>
          <Checkbox
            label={`Also end our ${formatCount(sharedJobs.length, 'active job')}`}
            isChecked={cancelBookedJobs}
            onChange={setCancelBookedJobs}
          />
          {cancelBookedJobs ? (
            <EndingSummary jobs={sharedJobs} />
          ) : (
            <Notice text="An active job goes ahead, and its chat stays open until it ends." />
          )}
        </>
      )}
    </ConfirmSheet>
  );
}
