import { useCounts } from '../hooks/account.js';
import { ChatsScreen } from '../screens/chat/ChatsScreen.js';
import { OwnProfileScreen } from '../screens/common/OwnProfileScreen.js';
import { RoleTabs } from './RoleTabs.js';

export const CHATS_TAB = {
  name: 'Chats',
  title: 'Chats',
  icon: 'chatbubbles',
  component: ChatsScreen,
  path: 'chats',
};

export const PROFILE_TAB = {
  name: 'Profile',
  title: 'Profile',
  icon: 'person',
  component: OwnProfileScreen,
  path: 'profile',
};

export function SignedInTabs({ tabs, initialRouteName }) {
  const { unreadMessageCount } = useCounts();
  return (
    <RoleTabs
      tabs={tabs.map((tab) =>
        tab === CHATS_TAB ? { ...tab, badgeCount: unreadMessageCount } : tab,
      )}
      initialRouteName={initialRouteName}
    />
  );
}
