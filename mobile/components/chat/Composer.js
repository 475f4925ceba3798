import { MESSAGE_MAX_LENGTH } from '@embossa/domain/limits.js';
import { formatCount, normalizeText } from '@embossa/domain/text.js';
import { StyleSheet, TextInput } from 'react-native';
import { useEmitTyping, useIsOtherPartyTyping, useOutbox } from '../../hooks/chat.js';
import { useUploadDocument } from '../../hooks/files.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useStoredState } from '../../hooks/useStoredState.js';
import { colors, radii, space, tones, TOUCH_TARGET, typography } from '../../styles/theme.js';
import { getPartyName } from '../../utils/jobStatusText.js';
import { FieldError } from '../common/Field.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { UploadList } from '../files/UploadList.js';
import { useFilePicker } from '../files/useFilePicker.js';

export function Composer({ job }) {
  const isOnline = useIsOnline();
  const [draft, setDraft] = useStoredState(`messageDraft:${job.id}`, '');
  const { sendMessage } = useOutbox(job.id);
  const emitTyping = useEmitTyping(job.id);
  const isOtherPartyTyping = useIsOtherPartyTyping(job.id);
  const uploadDocument = useUploadDocument(job.id);
  const { openFilePicker, filePickerSheet } = useFilePicker((file) =>
    uploadDocument(file, (attachment) => sendMessage({ attachment })),
  );
  const body = normalizeText(draft);
  const excessLength = body.length - MESSAGE_MAX_LENGTH;
  const canSend = body !== '' && excessLength <= 0;

  function changeDraft(text) {
    setDraft(text);
    emitTyping();
  }

  function sendDraft() {
    sendMessage({ body });
    setDraft('');
  }

  return (
    <>
      {isOtherPartyTyping && (
        <Text variant="caption" role="status">
          {getPartyName(job)} is typing…
        </Text>
      )}
      <UploadList scope={job.id} />
      {excessLength > 0 && (
        <FieldError
          message={`This message is ${formatCount(excessLength, 'character')} too long.`}
        />
      )}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon="attach"
          label="Attach a file"
          disabled={!isOnline}
          onPress={openFilePicker}
        />
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          value={draft}
          onChangeText={changeDraft}
          style={styles.input}
        />
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          onPress={sendDraft}
          style={[styles.send, !canSend && styles.sendDisabled]}
        >
          <Icon name="arrow-up" size={22} color={canSend ? colors.onDark : colors.muted} />
        </Touchable>
      </Row>
      {filePickerSheet}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 130,
    paddingHorizontal: space.lg,
    paddingTop: 11,
    paddingBottom: 10,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
  },
  send: { alignItems: 'center', borderRadius: radii.round, backgroundColor: colors.primary },
  sendDisabled: { backgroundColor: tones.neutral.background },
});
