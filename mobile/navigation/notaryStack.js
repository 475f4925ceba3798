import { CommissionScreen } from '../screens/notary/CommissionScreen.js';
import { CredentialsScreen } from '../screens/notary/CredentialsScreen.js';
import { MakeOfferScreen } from '../screens/notary/MakeOfferScreen.js';
import { NearbyJobsScreen } from '../screens/notary/NearbyJobsScreen.js';
import { NotaryEarningsScreen } from '../screens/notary/NotaryEarningsScreen.js';
import { NotaryJobsScreen } from '../screens/notary/NotaryJobsScreen.js';
import { ServiceAreaScreen } from '../screens/notary/ServiceAreaScreen.js';
import { SIGNED_IN_SCREENS } from './sharedScreens.js';
import { CHATS_TAB, PROFILE_TAB, SignedInTabs } from './SignedInTabs.js';

const TABS = [
  {
    name: 'NearbyJobs',
    title: 'Nearby',
    icon: 'navigate',
    component: NearbyJobsScreen,
    path: 'nearby',
  },
  {
    name: 'NotaryJobs',
    title: 'Jobs',
    icon: 'briefcase',
    component: NotaryJobsScreen,
    path: 'jobs',
  },
  CHATS_TAB,
  {
    name: 'Earnings',
    title: 'Earnings',
    icon: 'wallet',
    component: NotaryEarningsScreen,
    path: 'earnings',
  },
  PROFILE_TAB,
];

function NotaryTabs() {
  return <SignedInTabs tabs={TABS} initialRouteName="NearbyJobs" />;
}

export const notaryStack = {
  Tabs: { component: NotaryTabs, tabs: TABS },
  MakeOffer: { component: MakeOfferScreen, path: 'jobs/:jobId/offer' },
  Commission: { component: CommissionScreen, path: 'profile/commission' },
  Credentials: { component: CredentialsScreen, path: 'profile/credentials' },
  ServiceArea: { component: ServiceAreaScreen, path: 'profile/service-area' },
  ...SIGNED_IN_SCREENS,
};
