import { ChatCard } from '../../components/chat/ChatCard.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { TabHeader } from '../../components/common/Header.js';
import { PagedList } from '../../components/common/PagedList.js';
import { Screen } from '../../components/common/Screen.js';
import { useAuth } from '../../context/AuthContext.js';
import { useChats } from '../../hooks/chat.js';
import { useNow } from '../../hooks/useNow.js';

const NEXT_STEPS = {
  client: { label: 'Post a job', screen: 'PostJob' },
  notary: { label: 'Find nearby jobs', screen: 'NearbyJobs' },
};

export function ChatsScreen({ navigation }) {
  const now = useNow();
  const list = useChats();
  const { label, screen } = NEXT_STEPS[useAuth().user.role];
  return (
    <Screen
      header={<TabHeader title="Chats" />}
      offlineConsequence="Messages send when you're back."
    >
      <PagedList
        list={list}
        getKey={(chat) => chat.jobId}
        renderItem={(chat) => <ChatCard chat={chat} now={now} />}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title="No chats yet"
            text="A chat opens as soon as an offer is accepted and paid for."
            action={{ label, onPress: () => navigation.navigate(screen) }}
          />
        }
      />
    </Screen>
  );
}
