import { formatTime } from '@embossa/domain/timeFormat.js';
import { StyleSheet, View } from 'react-native';
import { useOpenFile } from '../../hooks/useOpenFile.js';
import { colors, radii, space } from '../../styles/theme.js';
import { getFileIcon } from '../../utils/icons.js';
import { describeFile, joinDetails } from '../../utils/labels.js';
import { FieldError } from '../common/Field.js';
import { Icon } from '../common/Icon.js';
import { IconTile } from '../common/IconTile.js';
import { Column, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { TextButton } from '../common/TextButton.js';
import { Touchable } from '../common/Touchable.js';

const OWN_COLORS = { main: colors.onDark, muted: colors.onDarkMuted };
const INCOMING_COLORS = { main: colors.text, muted: colors.muted };

function BubbleContent({ message: { body, attachment }, palette }) {
  const openFile = useOpenFile();
  if (!body && !attachment)
    return <Text color={palette.muted}>This file is no longer available.</Text>;
  return (
    <>
      {attachment && (
        <Touchable onPress={() => openFile(attachment)}>
          <Row>
            <IconTile icon={getFileIcon(attachment)} />
            <Column style={styles.shrinking}>
              <Text variant="strong" color={palette.main} numberOfLines={2}>
                {attachment.name}
              </Text>
              <Text variant="caption" color={palette.muted}>
                {describeFile(attachment)}
              </Text>
            </Column>
          </Row>
        </Touchable>
      )}
      {Boolean(body) && (
        <Text color={palette.main} selectable>
          {body}
        </Text>
      )}
    </>
  );
}

function describeDelivery({ seq, sentAt, failure }, otherReadSeq, timeZone) {
  if (!seq) return failure ? 'Failed' : 'Queued';
  return joinDetails(formatTime(sentAt, timeZone), seq <= otherReadSeq ? 'Read' : 'Sent');
}

export function OwnBubble({ message, otherReadSeq, timeZone, outbox }) {
  return (
    <Column gap="xs" align="flex-end">
      <View style={[styles.bubble, styles.own]}>
        <BubbleContent message={message} palette={OWN_COLORS} />
        <Row gap="xs" justify="flex-end">
          {!message.seq && (
            <Icon
              name={message.failure ? 'alert-circle' : 'time-outline'}
              size={13}
              color={OWN_COLORS.muted}
            />
          )}
          <Text variant="caption" color={OWN_COLORS.muted}>
            {describeDelivery(message, otherReadSeq, timeZone)}
          </Text>
        </Row>
      </View>
      {message.failure && (
        <Row wrap justify="flex-end">
          <FieldError message={message.failure} />
          <TextButton variant="label" label="Retry" onPress={() => outbox.retryMessage(message)} />
          <TextButton
            variant="label"
            label="Delete"
            tone="danger"
            onPress={() => outbox.removeMessage(message.id)}
          />
        </Row>
      )}
    </Column>
  );
}

export function IncomingBubble({ message, timeZone, onReport }) {
  return (
    <View style={styles.incomingRow}>
      <View style={[styles.bubble, styles.incoming]}>
        <BubbleContent message={message} palette={INCOMING_COLORS} />
        <Text variant="caption">{formatTime(message.sentAt, timeZone)}</Text>
      </View>
      <Touchable aria-label="Report this message" onPress={onReport} style={styles.report}>
        <Icon name="flag-outline" size={13} color={colors.muted} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  own: { borderBottomRightRadius: space.xs, backgroundColor: colors.navy },
  incoming: {
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  incomingRow: { flexDirection: 'row', alignItems: 'flex-end' },
  report: { paddingLeft: space.sm },
  shrinking: { flexShrink: 1 },
});
