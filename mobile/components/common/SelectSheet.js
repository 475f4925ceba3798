import { useSheetDismissal } from '../../hooks/useSheetDismissal.js';
import { RadioList } from './RadioList.js';
import { Sheet } from './Sheet.js';

export function SelectSheet({ title, options, value, onChange, onClose }) {
  const { closeThen, sheetProps } = useSheetDismissal(onClose);
  return (
    <Sheet title={title} worksOffline {...sheetProps}>
      <RadioList
        label={title}
        options={options}
        value={value}
        onChange={(selected) => closeThen(() => onChange(selected))}
      />
    </Sheet>
  );
}
