import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useOpenFile } from '../../hooks/useOpenFile.js';
import { getFileIcon } from '../../utils/icons.js';
import { ConfirmSheet } from '../common/ConfirmSheet.js';
import { IconButton } from '../common/IconButton.js';
import { Column, Row } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';

/** Opens `file` in the viewer. With a `removal` mutation, it can also be removed. */
export function FileRow({ file, title = file.name, detail, tone, removal }) {
  const openFile = useOpenFile();
  const confirmation = useDisclosure();
  return (
    <Row gap="xs">
      <Column fill>
        <ListRow
          tile={`${getFileIcon(file)}-outline`}
          tone={tone}
          title={title}
          detail={detail}
          hasChevron={!removal}
          onPress={() => openFile(file)}
        />
      </Column>
      {removal && (
        <IconButton
          icon="trash-outline"
          label={`Remove ${title}`}
          isPlain
          onPress={confirmation.open}
        />
      )}
      {confirmation.isOpen && (
        <ConfirmSheet
          title="Remove this file?"
          text={`${file.name} will be deleted from Embossa.`}
          confirmLabel="Remove"
          cancelLabel="Keep file"
          isDestructive
          isLoading={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate(file, { onSuccess: confirmation.close })}
          onClose={confirmation.close}
        />
      )}
    </Row>
  );
}
