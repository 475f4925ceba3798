import { BOOKED_STATUSES } from '@embossa/domain/catalog.js';
import { describeDeletionRefusal } from '@embossa/domain/deletion.js';
import { Intro } from '../../components/common/Intro.js';
import { DeletionForm } from '../../components/profile/DeletionForm.js';
import { useEraseAccount } from '../../hooks/account.js';
import { useOwnJobs } from '../../hooks/jobs.js';

const CONFIRMATION = {
  title: 'Delete your account?',
  text: "This happens now and can't be undone.",
  confirmLabel: 'Delete for good',
};

export function DeleteAccountScreen() {
  const eraseAccount = useEraseAccount();
  const bookedJob = useOwnJobs('active').items.find(({ status }) =>
    BOOKED_STATUSES.includes(status),
  );
  return (
    <DeletionForm
      title="Delete account"
      intro={
        <Intro
          title="Leave Embossa now"
          text="Your account is deleted at once, and you're signed out everywhere."
        />
      }
      confirmation={CONFIRMATION}
      mutation={eraseAccount}
      knownRefusal={bookedJob && describeDeletionRefusal(bookedJob)}
    />
  );
}
