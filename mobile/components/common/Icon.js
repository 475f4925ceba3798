import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, tones } from '../../styles/theme.js';

export function Icon({ name, size = 20, color, tone }) {
  return (
    <Ionicons
      name={name}
      size={size}
      color={color ?? tones[tone]?.text ?? colors.secondary}
      aria-hidden
    />
  );
}
