import { buildCalendarEvent } from '@embossa/domain/calendarEvent.js';
import { BOOKED_STATUSES } from '@embossa/domain/catalog.js';
import { isParty } from '@embossa/domain/lifecycle.js';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext.js';
import { useShareCalendarFile } from '../../hooks/files.js';
import { canViewerAct } from '../../utils/jobStatusText.js';
import { showErrorToast } from '../../utils/toasts.js';
import { MenuButton } from '../common/MenuButton.js';
import { useSafetyMenu } from '../safety/useSafetyMenu.js';

function getSafetySubject(job) {
  if (job.viewerRole !== 'client')
    return { target: { targetType: 'job', targetId: job.id }, person: job.client };
  return {
    target: job.notary && { targetType: 'profile', targetId: job.notary.id },
    person: job.notary,
  };
}

// A phone's calendar isn't a share target, so the .ics file is a separate action there.
function useCalendarActions(job) {
  const { openCalendarForm } = useServices();
  const shareCalendarFile = useShareCalendarFile();
  const addAction = { icon: 'calendar-outline', title: 'Add to calendar' };
  const shareAction = {
    icon: 'share-outline',
    title: 'Share as a calendar file',
    onPress: () => shareCalendarFile.mutate(job.id),
  };
  if (!openCalendarForm) return [{ ...shareAction, ...addAction }];

  const addEvent = () =>
    openCalendarForm(buildCalendarEvent(job)).catch(() =>
      showErrorToast({ message: "Your calendar couldn't be opened." }),
    );
  return [{ ...addAction, onPress: addEvent }, shareAction];
}

export function JobMenu({ job, now, onAction }) {
  const navigation = useNavigation();
  const calendarActions = useCalendarActions(job);
  const { safetyActions, safetySheets } = useSafetyMenu(getSafetySubject(job));
  const jobId = job.id;
  const isBooked = isParty(job.viewerRole) && BOOKED_STATUSES.includes(job.status);
  const buildActionItem = (action, item) =>
    canViewerAct(job, action, now) && { onPress: () => onAction(action), ...item };

  const actions = [
    buildActionItem('edit', {
      icon: 'create-outline',
      title: 'Edit job',
      onPress: () => navigation.navigate('EditJob', { jobId }),
    }),
    ...(isBooked ? calendarActions : []),
    buildActionItem('proposeTime', { icon: 'time-outline', title: 'Propose a new time' }),
    job.endedAt &&
      job.acceptedOfferId && {
        icon: 'receipt-outline',
        title: 'Receipt',
        onPress: () => navigation.navigate('Receipt', { jobId }),
      },
    buildActionItem('postAgain', {
      icon: 'repeat-outline',
      title: 'Post again',
      onPress: () => navigation.navigate('PostJob', { sourceJobId: jobId }),
    }),
    buildActionItem('dispute', { icon: 'help-buoy-outline', title: 'Dispute this charge' }),
    ...safetyActions,
    buildActionItem('reportIncomplete', {
      icon: 'close-circle-outline',
      tone: 'danger',
      title: "Couldn't complete",
    }),
    buildActionItem('cancel', {
      icon: 'close-circle-outline',
      tone: 'danger',
      title: job.viewerRole === 'client' ? 'Cancel job' : "Can't make it",
    }),
  ];
  return (
    <>
      <MenuButton actions={actions} />
      {safetySheets}
    </>
  );
}
