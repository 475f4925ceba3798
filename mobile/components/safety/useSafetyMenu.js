import { getFirstName } from '@embossa/domain/text.js';
import { useAuth } from '../../context/AuthContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { BlockSheet } from './BlockSheet.js';
import { ReportSheet } from './ReportSheet.js';

/** Menu actions to report `target` and to block `person`, and the sheets that they open. */
export function useSafetyMenu({ target, person }) {
  const { user } = useAuth();
  const reportSheet = useDisclosure();
  const blockSheet = useDisclosure();
  const isAvailable = Boolean(user) && !person?.isDeleted && person?.id !== user.id;
  return {
    safetyActions: [
      isAvailable &&
        target && {
          icon: 'flag-outline',
          title: `Report this ${target.targetType}`,
          onPress: reportSheet.open,
        },
      isAvailable &&
        person && {
          icon: 'ban-outline',
          title: `Block ${getFirstName(person.displayName)}`,
          onPress: blockSheet.open,
        },
    ],
    safetySheets: (
      <>
        {reportSheet.isOpen && <ReportSheet target={target} onClose={reportSheet.close} />}
        {blockSheet.isOpen && <BlockSheet person={person} onClose={blockSheet.close} />}
      </>
    ),
  };
}
