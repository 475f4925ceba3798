import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { colors, radii, space, tones } from '../../styles/theme.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

export function FieldError({ message }) {
  useAnnouncement(message);
  return message ? (
    <Text variant="secondary" tone="danger" role="alert">
      {message}
    </Text>
  ) : null;
}

/** The label above a control, and its error or hint below. */
export function Field({ label, isOptional, accessory, hint, error, fill, children }) {
  return (
    <Column gap="xs" fill={fill}>
      {label && (
        <Row justify="space-between">
          <Text variant="label">
            {label}
            {isOptional && <Text variant="caption"> (optional)</Text>}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
      <FieldError message={error} />
      {!error && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.danger.text },
});
