import { Text as NativeText } from 'react-native';
import { tones, typography } from '../../styles/theme.js';

const LARGE_FONT_SIZE = 20;

export function Text({ variant = 'body', color, tone, align, style, ...props }) {
  const base = typography[variant];
  return (
    <NativeText
      // Large styles scale less than body text, as they do in the system's own apps.
      maxFontSizeMultiplier={base.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[
        base,
        { color: color ?? tones[tone]?.text ?? base.color, textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
