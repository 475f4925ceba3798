import { getDeletionUndoDeadline } from '@embossa/domain/deadlines.js';
import { addDays, hasPassed } from '@embossa/domain/instants.js';
import {
  DELETION_DEADLINE_DAYS,
  DELETION_FORCE_DAYS,
  DELETION_UNDO_DAYS,
} from '@embossa/domain/limits.js';
import { formatDateTime, formatDay } from '@embossa/domain/timeFormat.js';
import { Button } from '../../components/common/Button.js';
import { RowGroup } from '../../components/common/Card.js';
import { Header } from '../../components/common/Header.js';
import { Intro } from '../../components/common/Intro.js';
import { ListRow } from '../../components/common/ListRow.js';
import { ErrorNotice } from '../../components/common/Notice.js';
import { Screen, ScrollContent } from '../../components/common/Screen.js';
import { DeletionForm } from '../../components/profile/DeletionForm.js';
import { useAuth } from '../../context/AuthContext.js';
import { useRequestDeletion, useUndoDeletionRequest } from '../../hooks/account.js';
import { useNow } from '../../hooks/useNow.js';
import { DEVICE_ZONE } from '../../utils/labels.js';

const TITLE = 'Request data deletion';
const CONFIRMATION = {
  title: 'Request deletion?',
  text: `You can't take on new jobs after this. You can undo it for ${DELETION_UNDO_DAYS} days.`,
  confirmLabel: 'Send request',
};

function PendingRequest({ user }) {
  const undoRequest = useUndoDeletionRequest();
  const undoDeadline = getDeletionUndoDeadline(user);
  const canUndo = !hasPassed(undoDeadline, useNow());
  return (
    <Screen
      header={<Header title={TITLE} />}
      footer={
        canUndo && (
          <Button
            label="Undo request"
            needsNetwork
            isLoading={undoRequest.isPending}
            onPress={() => undoRequest.mutate()}
          />
        )
      }
    >
      <ScrollContent>
        <Intro
          icon="hourglass-outline"
          tone="warning"
          title="Deletion is requested"
          text="Jobs that are already booked go ahead, but you can't take on new ones."
        />
        <ErrorNotice error={undoRequest.error} />
        <RowGroup>
          <ListRow
            tile="arrow-undo-outline"
            title={`From ${formatDateTime(undoDeadline, DEVICE_ZONE)}`}
            detail="It can no longer be undone, and your data is deleted once no job is active."
          />
          <ListRow
            tile="trash-outline"
            tone="danger"
            title={`On ${formatDay(addDays(user.deletionRequestedAt, DELETION_FORCE_DAYS), DEVICE_ZONE)}`}
            detail="A job that is still in the way is cancelled with a full refund."
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

export function DeletionRequestScreen() {
  const { user } = useAuth();
  const requestDeletion = useRequestDeletion();
  if (user.deletionRequestedAt) return <PendingRequest user={user} />;

  const text = `We delete your data within ${DELETION_DEADLINE_DAYS} days, once your booked jobs have ended. You can change your mind for ${DELETION_UNDO_DAYS} days.`;
  return (
    <DeletionForm
      title={TITLE}
      intro={<Intro title="Leave when you're done" text={text} />}
      confirmation={CONFIRMATION}
      mutation={requestDeletion}
    />
  );
}
