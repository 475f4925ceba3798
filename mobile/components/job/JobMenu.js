import { BOOKED_STATUSES } from '@embossa/domain/catalog.js';
import { isParty } from '@embossa/domain/lifecycle.js';
import { useNavigation } from '@react-navigation/native';
import { useShareCalendarFile } from '../../hooks/files.js';
import { canViewerAct } from '../../utils/jobStatusText.js';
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

export function JobMenu({ job, now, onAction }) {
  const navigation = useNavigation();
  const shareCalendarFile = useShareCalendarFile();
  const { safetyActions, safetySheets } = useSafetyMenu(getSafetySubject(job));
  const jobId = job.id;
  const isBooked = isParty(job.viewerRole) && BOOKED_STATUSES.includes(job.status);
  const offerAction = (action, item) =>
    canViewerAct(job, action, now) && { onPress: () => onAction(action), ...item };

  const actions = [
    offerAction('edit', {
      icon: 'create-outline',
      title: 'Edit job',
      onPress: () => navigation.navigate('EditJob', { jobId }),
    }),
    isBooked && {
      icon: 'calendar-outline',
      title: 'Add to calendar',
      onPress: () => shareCalendarFile.mutate(jobId),
    },
    offerAction('proposeTime', { icon: 'time-outline', title: 'Propose a new time' }),
    job.endedAt &&
      job.acceptedOfferId && {
        icon: 'receipt-outline',
        title: 'Receipt',
        onPress: () => navigation.navigate('Receipt', { jobId }),
      },
    offerAction('postAgain', {
      icon: 'repeat-outline',
      title: 'Post again',
      onPress: () => navigation.navigate('PostJob', { sourceJobId: jobId }),
    }),
    offerAction('dispute', { icon: 'help-buoy-outline', title: 'Dispute this charge' }),
    ...safetyActions,
    offerAction('reportIncomplete', {
      icon: 'close-circle-outline',
      tone: 'danger',
      title: "Couldn't complete",
    }),
    offerAction('cancel', {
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
