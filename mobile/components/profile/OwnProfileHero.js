import { STATE_NAMES } from '@embossa/domain/states.js';
import { formatCount } from '@embossa/domain/text.js';
import { formatDay } from '@embossa/domain/timeFormat.js';
import { useAuth } from '../../context/AuthContext.js';
import { useRemovePhoto } from '../../hooks/account.js';
import { useUploadPhoto } from '../../hooks/files.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { colors } from '../../styles/theme.js';
import { DEVICE_ZONE } from '../../utils/labels.js';
import { showErrorToast } from '../../utils/toasts.js';
import { RatingSummary } from '../common/Rating.js';
import { Text } from '../common/Text.js';
import { UploadList } from '../files/UploadList.js';
import { useFilePicker } from '../files/useFilePicker.js';
import { ProfileHero } from './ProfileHero.js';

export function OwnProfileHero() {
  const { user } = useAuth();
  const isOnline = useIsOnline();
  const removePhoto = useRemovePhoto();
  const { openFilePicker, filePickerSheet } = useFilePicker(useUploadPhoto(), {
    title: 'Profile photo',
    sources: ['camera', 'library'],
    extraAction: user.photoUrl && {
      tile: 'trash-outline',
      tone: 'danger',
      title: 'Remove photo',
      onPress: () => removePhoto.mutate(undefined, { onError: showErrorToast }),
    },
  });
  const isNotary = user.role === 'notary';

  return (
    <>
      <ProfileHero
        person={user}
        eyebrow={isNotary ? `${STATE_NAMES[user.commissionState]} notary` : 'Client'}
        onChangePhoto={isOnline ? openFilePicker : undefined}
      >
        {isNotary ? (
          <RatingSummary
            notary={user}
            detail={formatCount(user.completedCount, 'signing')}
            color={colors.onDarkMuted}
          />
        ) : (
          <Text variant="secondary" color={colors.onDarkMuted}>
            Joined in {formatDay(user.createdAt, DEVICE_ZONE, undefined, 'MMMM yyyy')}
          </Text>
        )}
      </ProfileHero>
      <UploadList scope="photo" />
      {filePickerSheet}
    </>
  );
}
