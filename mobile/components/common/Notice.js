import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { radii, space, tones } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Notice({
  tone = 'neutral',
  icon = 'information-circle-outline',
  title,
  text,
  onPress,
  children,
  ...props
}) {
  useAnnouncement(
    ['alert', 'status'].includes(props.role) && [title, text].filter(Boolean).join('. '),
  );
  const Surface = onPress ? Touchable : View;
  return (
    <Surface
      onPress={onPress}
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
      {...props}
    >
      <Row>
        <Icon name={icon} tone={tone} />
        <Column fill>
          {Boolean(title) && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          {Boolean(text) && (
            <Text variant="secondary" tone={tone}>
              {text}
            </Text>
          )}
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} tone={tone} />}
      </Row>
      {children}
    </Surface>
  );
}

export function ErrorNotice({ error }) {
  return error ? (
    <Notice role="alert" tone="danger" icon="alert-circle-outline" text={error.message} />
  ) : null;
}

const styles = StyleSheet.create({
  notice: {
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: 14,
    borderRadius: radii.button,
  },
});
