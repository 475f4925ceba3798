import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../styles/theme.js';
import { Icon } from './Icon.js';

export function IconTile({ icon, tone = 'primary', size = 42, isFilled }) {
  const { text, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: isFilled ? text : background,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={isFilled ? colors.onDark : text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
