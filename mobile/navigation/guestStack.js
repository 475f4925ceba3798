import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen.js';
import { SignInScreen } from '../screens/auth/SignInScreen.js';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen.js';
import { BrowseScreen } from '../screens/common/BrowseScreen.js';
import { RoleTabs } from './RoleTabs.js';
import { PUBLIC_SCREENS } from './sharedScreens.js';

const TABS = [
  { name: 'Browse', title: 'Browse', icon: 'search', component: BrowseScreen, path: 'browse' },
  {
    name: 'PostTab',
    title: 'Post',
    icon: 'add-circle',
    opens: { name: 'SignIn', params: { next: 'PostJob' } },
  },
  { name: 'SignInTab', title: 'Sign in', icon: 'log-in', opens: { name: 'SignIn' } },
];

function GuestTabs() {
  return <RoleTabs tabs={TABS} initialRouteName="Browse" />;
}

export const guestStack = {
  Welcome: { component: WelcomeScreen, path: '' },
  Tabs: { component: GuestTabs, tabs: TABS },
  SignIn: { component: SignInScreen, path: 'sign-in' },
  CreateAccount: { component: CreateAccountScreen, path: 'create-account' },
  ...PUBLIC_SCREENS,
};
