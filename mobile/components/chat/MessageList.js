import { formatTime } from '@embossa/domain/timeFormat.js';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAuth } from '../../context/AuthContext.js';
import { useMessages, useOutbox, useReadReceipt } from '../../hooks/chat.js';
import { space } from '../../styles/theme.js';
import { buildChatRows } from '../../utils/chatRows.js';
import { joinDetails } from '../../utils/labels.js';
import { getNotificationAppearance } from '../../utils/notifications.js';
import { Column } from '../common/Layout.js';
import { NextPageStatus } from '../common/PagedList.js';
import { Pill } from '../common/Pill.js';
import { QueryFallback } from '../common/QueryFallback.js';
import { Text } from '../common/Text.js';
import { ReportSheet } from '../safety/ReportSheet.js';
import { IncomingBubble, OwnBubble } from './Bubble.js';

export function MessageList({ job, now }) {
  const { user } = useAuth();
  const list = useMessages(job.id);
  const outbox = useOutbox(job.id);
  const [reportedId, setReportedId] = useState(null);
  const { items: messages, query, otherReadSeq } = list;
  const { timeZone } = job;
  useReadReceipt(job.id, messages[0]?.seq);

  function renderRow({ item: { day, event, message } }) {
    if (day)
      return (
        <Text variant="tag" align="center">
          {day}
        </Text>
      );
    if (event) {
      return (
        <Column align="center">
          <Pill
            icon={getNotificationAppearance(event).icon}
            label={joinDetails(event.title, formatTime(event.createdAt, timeZone))}
          />
        </Column>
      );
    }
    if (message.seq && message.senderId !== user.id)
      return (
        <IncomingBubble
          message={message}
          timeZone={timeZone}
          onReport={() => setReportedId(message.id)}
        />
      );
    return (
      <OwnBubble
        message={message}
        otherReadSeq={otherReadSeq}
        timeZone={timeZone}
        outbox={outbox}
      />
    );
  }

  return (
    <>
      {/* FlashList 2.0 has no inverted mode, which keeps a chat anchored at its newest message. */}
      <FlatList
        inverted
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={buildChatRows({
          job,
          messages,
          queuedMessages: outbox.queuedMessages,
          hasOlderMessages: query.hasNextPage,
          now,
        })}
        renderItem={renderRow}
        ListFooterComponent={
          query.data ? <NextPageStatus list={list} /> : <QueryFallback query={query} />
        }
        onEndReached={list.loadMore}
        onEndReachedThreshold={0.5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {reportedId && (
        <ReportSheet
          target={{ targetType: 'message', targetId: reportedId }}
          onClose={() => setReportedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: space.sm, padding: space.lg } });
