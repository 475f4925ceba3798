import { FILE_MAX_MEGABYTES } from '@embossa/domain/limits.js';
import { useServices } from '../../context/ServicesContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { showErrorToast } from '../../utils/toasts.js';
import { ActionSheet } from '../common/ActionSheet.js';

const SOURCES = {
  camera: { tile: 'camera-outline', title: 'Take a photo' },
  library: { tile: 'images-outline', title: 'Photo library' },
  files: {
    tile: 'folder-open-outline',
    title: 'Choose a file',
    detail: `PDF, JPEG or PNG, up to ${FILE_MAX_MEGABYTES} MB`,
  },
};

/** `openFilePicker()` shows the sources in `filePickerSheet`, and passes the chosen file to `onPick`. */
export function useFilePicker(
  onPick,
  { title = 'Add a file', sources = Object.keys(SOURCES), extraAction } = {},
) {
  const { files } = useServices();
  const sheet = useDisclosure();

  async function pickFrom(source) {
    const file = await files.pickFile(source).catch(showErrorToast);
    if (file) onPick(file);
  }

  const actions = [
    ...sources.map((source) => ({ ...SOURCES[source], onPress: () => pickFrom(source) })),
    extraAction,
  ];
  return {
    openFilePicker: sheet.open,
    filePickerSheet: sheet.isOpen && (
      <ActionSheet title={title} actions={actions} onClose={sheet.close} />
    ),
  };
}
