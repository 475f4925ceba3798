import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, tones } from '../../styles/theme.js';

/** An illustration for devices that have no map. It depicts no real location. */
export function DrawnMap() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 130" preserveAspectRatio="xMidYMid slice">
      <Rect width={320} height={130} fill={tones.neutral.background} />
      <Path d="M18 8h62l8 36H24zM232 84h70l10 50h-72z" fill={tones.success.background} />
      <Path
        d="M-10 112c50-26 70 8 120-4s70-60 110-76 70-6 110-26"
        stroke={colors.primarySoft}
        strokeWidth={13}
        fill="none"
      />
      <G stroke={colors.card} fill="none">
        <Path
          d="M0 50h320M0 80h320M10 0l26 130M84 0l28 130M212 0l24 130M284 0l28 130M90 20h230"
          strokeWidth={4}
        />
        <Path d="M128 0l40 130" strokeWidth={8} />
      </G>
      <Circle cx={160} cy={68} r={44} fill={colors.primaryTint} />
      <Path d="M160 82c-8-10-15-18-15-28a15 15 0 0 1 30 0c0 10-7 18-15 28z" fill={colors.navy} />
      <Circle cx={160} cy={54} r={5.5} fill={colors.gold} />
    </Svg>
  );
}
