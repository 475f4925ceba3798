import { useState } from 'react';
import { canViewerAct } from '../../../utils/jobStatusText.js';
import { ArrivalSheet } from './ArrivalSheet.js';
import { CancelSheet } from './CancelSheet.js';
import { CompleteSheet } from './CompleteSheet.js';
import { DisputeSheet } from './DisputeSheet.js';
import { IncompleteSheet } from './IncompleteSheet.js';
import { NewTimeSheet } from './NewTimeSheet.js';
import { EarlyStartSheet, NoShowSheet, RevertStartSheet } from './SimpleActionSheets.js';
import { WithdrawOfferSheet } from './WithdrawOfferSheet.js';

const SHEETS = {
  announceArrival: ArrivalSheet,
  cancel: CancelSheet,
  complete: CompleteSheet,
  dispute: DisputeSheet,
  proposeTime: NewTimeSheet,
  reportIncomplete: IncompleteSheet,
  reportNoShow: NoShowSheet,
  revertStart: RevertStartSheet,
  start: EarlyStartSheet,
  withdrawOffer: WithdrawOfferSheet,
};

const isApplicable = (job, action, now) =>
  Boolean(job) &&
  canViewerAct(job, action, now) &&
  (action !== 'withdrawOffer' || job.ownOffer.status === 'pending');

/**
 * `openAction(action, jobId)` shows the sheet of a lifecycle action in `actionSheet`. The sheet
 * follows its job among `jobs`, and closes once the action no longer applies.
 */
export function useJobActionSheets(jobs, now) {
  const [request, setRequest] = useState(null);
  const job = jobs.find(({ id }) => id === request?.jobId);
  if (request && !isApplicable(job, request.action, now)) setRequest(null);

  const ActiveSheet = SHEETS[request?.action];
  return {
    openAction: (action, jobId) => setRequest({ action, jobId }),
    actionSheet: request && <ActiveSheet job={job} onClose={() => setRequest(null)} />,
  };
}
