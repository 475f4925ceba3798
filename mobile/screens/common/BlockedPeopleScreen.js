import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Header } from '../../components/common/Header.js';
import { PagedList } from '../../components/common/PagedList.js';
import { PersonRow } from '../../components/common/PersonRow.js';
import { Screen } from '../../components/common/Screen.js';
import { useBlockedUsers, useUnblockUser } from '../../hooks/safety.js';
import { showErrorToast } from '../../utils/toasts.js';

export function BlockedPeopleScreen() {
  const list = useBlockedUsers();
  const unblockUser = useUnblockUser();
  const renderPerson = (person) => (
    <Card>
      <PersonRow
        person={person}
        trailing={
          <Button
            label="Unblock"
            aria-label={`Unblock ${person.displayName}`}
            variant="soft"
            isCompact
            needsNetwork
            onPress={() => unblockUser.mutate(person.id, { onError: showErrorToast })}
          />
        }
      />
    </Card>
  );
  return (
    <Screen header={<Header title="Blocked people" />}>
      <PagedList
        list={list}
        renderItem={renderPerson}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title="Nobody is blocked"
            text="You can block someone from the menu of a job, chat or profile."
          />
        }
      />
    </Screen>
  );
}
