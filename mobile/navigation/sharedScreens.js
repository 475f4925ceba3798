import { JobChatScreen } from '../screens/chat/JobChatScreen.js';
import { AlertsScreen } from '../screens/common/AlertsScreen.js';
import { BlockedPeopleScreen } from '../screens/common/BlockedPeopleScreen.js';
import { ChangeContactScreen } from '../screens/common/ChangeContactScreen.js';
import { DeleteAccountScreen } from '../screens/common/DeleteAccountScreen.js';
import { DeletionRequestScreen } from '../screens/common/DeletionRequestScreen.js';
import { EditProfileScreen } from '../screens/common/EditProfileScreen.js';
import { FileViewerScreen } from '../screens/common/FileViewerScreen.js';
import { JobDetailScreen } from '../screens/common/JobDetailScreen.js';
import { LegalScreen } from '../screens/common/LegalScreen.js';
import { NotaryProfileScreen } from '../screens/common/NotaryProfileScreen.js';
import { NotificationHistoryScreen } from '../screens/common/NotificationHistoryScreen.js';
import { ReceiptScreen } from '../screens/common/ReceiptScreen.js';

// A screen with a `path` opens from the link embossa://<path>.

export const PUBLIC_SCREENS = {
  JobDetail: { component: JobDetailScreen, path: 'jobs/:jobId' },
  NotaryProfile: { component: NotaryProfileScreen, path: 'notaries/:notaryId' },
  Legal: { component: LegalScreen, path: 'legal/:slug(privacy|terms|about)' },
};

export const SIGNED_IN_SCREENS = {
  ...PUBLIC_SCREENS,
  Chat: { component: JobChatScreen, path: 'jobs/:jobId/chat' },
  Receipt: { component: ReceiptScreen, path: 'jobs/:jobId/receipt' },
  Notifications: { component: NotificationHistoryScreen, path: 'notifications' },
  FileViewer: { component: FileViewerScreen },
  EditProfile: { component: EditProfileScreen, path: 'profile/edit' },
  ChangeContact: { component: ChangeContactScreen, path: 'profile/:channel(phone|email)' },
  Alerts: { component: AlertsScreen, path: 'profile/alerts' },
  BlockedPeople: { component: BlockedPeopleScreen, path: 'profile/blocked' },
  DeletionRequest: { component: DeletionRequestScreen, path: 'profile/deletion-request' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'profile/delete' },
};
