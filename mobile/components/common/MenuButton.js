import { useDisclosure } from '../../hooks/useDisclosure.js';
import { ActionSheet } from './ActionSheet.js';
import { IconButton } from './IconButton.js';

/** A header button that opens `actions`. It is hidden if none of them applies. */
export function MenuButton({ actions }) {
  const menu = useDisclosure();
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={menu.open} />
      {menu.isOpen && <ActionSheet title="More options" actions={actions} onClose={menu.close} />}
    </>
  );
}
