import { LEGAL_DOCUMENTS } from '@embossa/domain/legal/index.js';
import { formatPhone } from '@embossa/domain/phone.js';
import { RowGroup } from '../../components/common/Card.js';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { TabHeader } from '../../components/common/Header.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Notice } from '../../components/common/Notice.js';
import { Screen, ScrollContent } from '../../components/common/Screen.js';
import { CommissionNotice, CredentialNotices } from '../../components/notary/ExpiryNotices.js';
import { OwnProfileHero } from '../../components/profile/OwnProfileHero.js';
import { useAuth } from '../../context/AuthContext.js';
import { useSignOut } from '../../hooks/auth.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { describeCommission, joinDetails } from '../../utils/labels.js';

const LEGAL_ICONS = {
  privacy: 'lock-closed-outline',
  terms: 'document-text-outline',
  about: 'information-circle-outline',
};

export function OwnProfileScreen({ navigation }) {
  const { user } = useAuth();
  const signOut = useSignOut();
  const signOutSheet = useDisclosure();
  const isNotary = user.role === 'notary';
  const createLinkHandler = (name, params) => () => navigation.navigate(name, params);

  return (
    <Screen header={<TabHeader title="Profile" />}>
      <ScrollContent>
        <OwnProfileHero />
        {user.deletionRequestedAt && (
          <Notice
            tone="danger"
            icon="trash-outline"
            title="You've asked us to delete your data."
            text="See what happens next, or undo it."
            onPress={createLinkHandler('DeletionRequest')}
          />
        )}
        {isNotary && (
          <>
            <CommissionNotice />
            <CredentialNotices />
            <RowGroup>
              <ListRow
                tile="ribbon-outline"
                title="Commission"
                detail={describeCommission(user)}
                onPress={createLinkHandler('Commission')}
              />
              <ListRow
                tile="folder-open-outline"
                title="Credential documents"
                detail="Certificate, E&O insurance, bond"
                onPress={createLinkHandler('Credentials')}
              />
              <ListRow
                tile="navigate-outline"
                title="Service area"
                detail={joinDetails(
                  `${user.serviceRadiusMiles} mi around ${user.baseZip}`,
                  user.officeAddress && 'office set',
                )}
                onPress={createLinkHandler('ServiceArea')}
              />
              <ListRow
                tile="star-outline"
                title="Reviews"
                detail="What clients say about you"
                onPress={createLinkHandler('NotaryProfile', {
                  notaryId: user.id,
                  showsReviewsOnly: true,
                })}
              />
            </RowGroup>
          </>
        )}
        <RowGroup>
          <ListRow
            tile="person-outline"
            title={isNotary ? 'Name, bio and languages' : 'Name'}
            detail={user.displayName}
            onPress={createLinkHandler('EditProfile')}
          />
          <ListRow
            tile="call-outline"
            title="Phone"
            detail={formatPhone(user.phone)}
            onPress={createLinkHandler('ChangeContact', { channel: 'phone' })}
          />
          <ListRow
            tile="mail-outline"
            title="Email"
            detail={user.email ?? 'Add a second way to sign in'}
            onPress={createLinkHandler('ChangeContact', { channel: 'email' })}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="notifications-outline"
            title="Alerts"
            onPress={createLinkHandler('Alerts')}
          />
          <ListRow
            icon="ban-outline"
            title="Blocked people"
            onPress={createLinkHandler('BlockedPeople')}
          />
          {Object.entries(LEGAL_DOCUMENTS).map(([slug, { title }]) => (
            <ListRow
              key={slug}
              icon={LEGAL_ICONS[slug]}
              title={title}
              onPress={createLinkHandler('Legal', { slug })}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <ListRow icon="log-out-outline" title="Sign out" onPress={signOutSheet.open} />
          <ListRow
            icon="hourglass-outline"
            title="Request data deletion"
            onPress={createLinkHandler('DeletionRequest')}
          />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete account"
            onPress={createLinkHandler('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
      {signOutSheet.isOpen && (
        <ConfirmSheet
          title="Sign out?"
          text="Saved jobs, drafts and unsent messages are removed from this phone."
          confirmLabel="Sign out"
          needsNetwork={false}
          onConfirm={signOut}
          onClose={signOutSheet.close}
        />
      )}
    </Screen>
  );
}
