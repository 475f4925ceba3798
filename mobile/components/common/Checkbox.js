import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Checkbox({ label, isChecked, onChange }) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
      <Row>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={22}
          tone={isChecked ? 'success' : 'neutral'}
        />
        <Text>{label}</Text>
      </Row>
    </Touchable>
  );
}
