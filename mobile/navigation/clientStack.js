import { EditJobScreen } from '../screens/client/EditJobScreen.js';
import { MyJobsScreen } from '../screens/client/MyJobsScreen.js';
import { PaymentScreen } from '../screens/client/PaymentScreen.js';
import { PostJobScreen } from '../screens/client/PostJobScreen.js';
import { ReviewScreen } from '../screens/client/ReviewScreen.js';
import { BrowseScreen } from '../screens/common/BrowseScreen.js';
import { SIGNED_IN_SCREENS } from './sharedScreens.js';
import { CHATS_TAB, PROFILE_TAB, SignedInTabs } from './SignedInTabs.js';

const TABS = [
  { name: 'Browse', title: 'Browse', icon: 'search', component: BrowseScreen, path: 'browse' },
  { name: 'MyJobs', title: 'My Jobs', icon: 'briefcase', component: MyJobsScreen, path: 'jobs' },
  { name: 'PostTab', title: 'Post', icon: 'add-circle', opens: { name: 'PostJob' } },
  CHATS_TAB,
  PROFILE_TAB,
];

function ClientTabs() {
  return <SignedInTabs tabs={TABS} initialRouteName="MyJobs" />;
}

export const clientStack = {
  Tabs: { component: ClientTabs, tabs: TABS },
  PostJob: { component: PostJobScreen, path: 'post' },
  EditJob: { component: EditJobScreen, path: 'jobs/:jobId/edit' },
  Payment: { component: PaymentScreen, path: 'jobs/:jobId/pay/:offerId' },
  Review: { component: ReviewScreen, path: 'jobs/:jobId/review' },
  ...SIGNED_IN_SCREENS,
};
