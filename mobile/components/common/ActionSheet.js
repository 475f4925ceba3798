import { View } from 'react-native';
import { useSheetDismissal } from '../../hooks/useSheetDismissal.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/** A menu whose `actions` are the props of a ListRow each. Falsy entries are skipped. */
export function ActionSheet({ title, actions, onClose }) {
  const { closeThen, sheetProps } = useSheetDismissal(onClose);
  return (
    <Sheet title={title} {...sheetProps}>
      <View>
        {actions.filter(Boolean).map((action) => (
          <ListRow key={action.title} {...action} onPress={() => closeThen(action.onPress)} />
        ))}
      </View>
    </Sheet>
  );
}
