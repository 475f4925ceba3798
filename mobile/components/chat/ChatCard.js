import { STATUS_LABELS } from '@embossa/domain/catalog.js';
import { formatTimestamp } from '@embossa/domain/timeFormat.js';
import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '../../utils/labels.js';
import { Card } from '../common/Card.js';
import { CountBadge } from '../common/IconButton.js';
import { Row } from '../common/Layout.js';
import { PersonRow } from '../common/PersonRow.js';
import { Text } from '../common/Text.js';

function describeLastMessage({ lastMessage, otherParty }) {
  if (!lastMessage) return 'No messages yet';
  return `${lastMessage.senderId === otherParty.id ? '' : 'You: '}${lastMessage.body || 'Sent a file'}`;
}

export function ChatCard({ chat, now }) {
  const navigation = useNavigation();
  const { otherParty, documentType, unreadCount } = chat;
  const preview = describeLastMessage(chat);
  return (
    <Card
      aria-label={joinDetails(
        otherParty.displayName,
        documentType,
        unreadCount && `${unreadCount} unread`,
        preview,
      )}
      onPress={() => navigation.navigate('Chat', { jobId: chat.jobId })}
    >
      <PersonRow
        person={otherParty}
        accessory={
          <Text variant="caption">{formatTimestamp(chat.lastActivityAt, chat.timeZone, now)}</Text>
        }
      >
        <Text variant="caption" numberOfLines={1}>
          {joinDetails(documentType, STATUS_LABELS[chat.status])}
        </Text>
        <Row justify="space-between">
          <Text variant={unreadCount > 0 ? 'label' : 'secondary'} numberOfLines={1}>
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </PersonRow>
    </Card>
  );
}
