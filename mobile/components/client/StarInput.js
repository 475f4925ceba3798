import { formatCount } from '@embossa/domain/text.js';
import { useController } from 'react-hook-form';
import { colors } from '../../styles/theme.js';
import { FieldError } from '../common/Field.js';
import { Icon } from '../common/Icon.js';
import { Column, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

const RATING_LABELS = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];

export function StarInput({ control, name }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Column gap="sm" align="center">
      <Row gap="sm" role="radiogroup" aria-label="Rating">
        {RATING_LABELS.map((label, index) => (
          <Touchable
            key={label}
            role="radio"
            aria-label={formatCount(index + 1, 'star')}
            aria-checked={value === index + 1}
            onPress={() => onChange(index + 1)}
          >
            <Icon name={index < value ? 'star' : 'star-outline'} size={42} color={colors.star} />
          </Touchable>
        ))}
      </Row>
      <Text variant="strong" color={colors.secondary}>
        {RATING_LABELS[value - 1] ?? 'Tap a star'}
      </Text>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
