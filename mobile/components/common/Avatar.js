import { getInitials } from '@embossa/domain/text.js';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const PLACEHOLDER_TONES = ['scheduled', 'success', 'warning', 'primary'];

/** The initials stay underneath the photo, so they show while it loads and if it fails. */
export function Avatar({ person: { displayName, photoUrl, isDeleted }, size = 46 }) {
  const tone = isDeleted
    ? 'neutral'
    : PLACEHOLDER_TONES[displayName.codePointAt(0) % PLACEHOLDER_TONES.length];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tones[tone].background },
      ]}
    >
      {isDeleted ? (
        <Icon name="person" />
      ) : (
        <Text variant={size > 60 ? 'title' : 'heading'} tone={tone} allowFontScaling={false}>
          {getInitials(displayName)}
        </Text>
      )}
      {photoUrl && (
        <Image
          source={photoUrl}
          recyclingKey={photoUrl}
          accessibilityLabel={`Photo of ${displayName}`}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
