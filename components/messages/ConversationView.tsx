import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import type { Message } from '@chalkline/domain/messages/messages';
import { useProfile } from '@/hooks/useProfile';
import { Button } from '../ui/Button';
import { contentStyles } from '../ui/Screen';
import { Text } from '../ui/Text';
import { MessageCard } from './MessageCard';
import { ReplyBubble } from './ReplyBubble';

interface ConversationViewProps {
  firstMessage: Message;
  /** Newest first. */
  replies: Message[];
  /** Absent when every reply is loaded. */
  onLoadEarlier?(): void;
}

export function ConversationView({ firstMessage, replies, onLoadEarlier }: ConversationViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const followsLatest = useRef(false);
  const latestReplyId = replies[0]?.id;
  const { user } = useProfile();
  const isReceivedAnnouncement = firstMessage.kind === 'announcement' && firstMessage.senderId !== user.id;

  useEffect(() => {
    followsLatest.current = latestReplyId !== undefined;
  }, [latestReplyId]);

  function scrollToLatest() {
    if (followsLatest.current) scrollView.current?.scrollToEnd({ animated: false });
  }

  function loadEarlier() {
    followsLatest.current = false;
    onLoadEarlier?.();
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.padded}
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
    >
      <MessageCard message={firstMessage} />
      {isReceivedAnnouncement && (
        <Text variant="caption" muted align="center">
          Only {firstMessage.senderName} sees your replies
        </Text>
      )}
      {onLoadEarlier && <Button compact variant="text" label="Show earlier replies" onPress={loadEarlier} />}
      {[...replies].reverse().map((reply) => (
        <ReplyBubble key={reply.id} message={reply} />
      ))}
    </ScrollView>
  );
}
