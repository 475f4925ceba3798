import { useState } from 'react';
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

/** `openAction(action, job)` shows the sheet of a lifecycle action in `actionSheet`. */
export function useJobActionSheets() {
  const [request, setRequest] = useState(null);
  const ActiveSheet = SHEETS[request?.action];
  return {
    openAction: (action, job) => setRequest({ action, job }),
    actionSheet: request && <ActiveSheet job={request.job} onClose={() => setRequest(null)} />,
  };
}
