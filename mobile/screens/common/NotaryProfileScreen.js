import { STATE_NAMES } from '@embossa/domain/states.js';
import { formatCount, getFirstName } from '@embossa/domain/text.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Header } from '../../components/common/Header.js';
import { MenuButton } from '../../components/common/MenuButton.js';
import { PagedList } from '../../components/common/PagedList.js';
import { FallbackScreen } from '../../components/common/QueryFallback.js';
import { RatingSummary } from '../../components/common/Rating.js';
import { Screen } from '../../components/common/Screen.js';
import { Text } from '../../components/common/Text.js';
import { NotaryFacts } from '../../components/profile/NotaryFacts.js';
import { ProfileHero } from '../../components/profile/ProfileHero.js';
import { ClientReviewCard, RatingSpread } from '../../components/profile/Reviews.js';
import { useSafetyMenu } from '../../components/safety/useSafetyMenu.js';
import { useAuth } from '../../context/AuthContext.js';
import { useNotary, useReviews } from '../../hooks/notaries.js';
import { useOpenAfterSignIn } from '../../hooks/useOpenAfterSignIn.js';
import { colors } from '../../styles/theme.js';

/** With `showsReviewsOnly` it is the Reviews screen of the notary's own Profile. */
export function NotaryProfileScreen({ route }) {
  const { notaryId, showsReviewsOnly } = route.params;
  const { user } = useAuth();
  const { notary, query } = useNotary(notaryId);
  const reviews = useReviews(notaryId);
  const openAfterSignIn = useOpenAfterSignIn();
  const { safetyActions, safetySheets } = useSafetyMenu({
    target: { targetType: 'profile', targetId: notaryId },
    person: notary,
  });
  const title = showsReviewsOnly ? 'Your reviews' : 'Notary';
  if (!notary) return <FallbackScreen title={title} query={query} />;

  const profile = (
    <>
      <ProfileHero person={notary} eyebrow={`${STATE_NAMES[notary.commissionState]} notary`}>
        <RatingSummary
          notary={notary}
          detail={formatCount(notary.completedCount, 'signing')}
          color={colors.onDarkMuted}
        />
      </ProfileHero>
      {!showsReviewsOnly && <NotaryFacts notary={notary} />}
      {notary.ratingCount > 0 && <RatingSpread notary={notary} />}
    </>
  );
  const footer = user?.role !== 'notary' && (
    <>
      {!notary.isCommissionExpired && (
        <Text variant="secondary" align="center">
          {getFirstName(notary.displayName)} hears about every job in this area.
        </Text>
      )}
      <Button
        label="Post a job"
        icon="add-circle-outline"
        onPress={() => openAfterSignIn('PostJob')}
      />
    </>
  );
  return (
    <Screen
      header={<Header title={title} right={<MenuButton actions={safetyActions} />} />}
      footer={footer}
    >
      <PagedList
        list={reviews}
        header={profile}
        renderItem={(review) => (
          <ClientReviewCard
            review={review}
            title={review.clientName}
            canReport={Boolean(user) && !review.isOwn}
          />
        )}
        emptyState={
          <EmptyState
            icon="star-outline"
            tone="warning"
            title="No reviews yet"
            text="Clients can leave one after a completed signing."
          />
        }
      />
      {safetySheets}
    </Screen>
  );
}
