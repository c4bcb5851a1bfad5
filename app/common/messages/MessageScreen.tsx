import { use, useEffect, useState } from 'react';
import { getConversation, markMessageRead, type Message } from '@chalkline/domain/messages/messages';
import { capitalised } from '@chalkline/domain/words';
import { ConversationView } from '@/components/messages/ConversationView';
import { ReplyBox } from '@/components/messages/ReplyBox';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { ScreenContext } from '@/contexts/screen';
import { useOnline } from '@/hooks/useOnline';
import { usePaged } from '@/hooks/useRead';
import { request } from '@/services/api/client';
import { reloadReads } from '@/services/api/queries';

/** Marks `messages` (newest first) as read while the screen is showing them. */
function useMarkAsRead(messages: Message[]) {
  const { focused } = use(ScreenContext);
  const online = useOnline();
  const id = messages.find(({ read }) => !read)?.id;
  useEffect(() => {
    if (!id || !focused || !online) return;
    // On failure the messages stay unread, and are marked on the next visit or reconnection.
    request(markMessageRead, { id, includeEarlier: true }).then(reloadReads, () => undefined);
  }, [id, focused, online]);
}

export default function MessageScreen({ id }: { id: string }) {
  const { data: replies, first, hasMore, loadMore, ...read } = usePaged(getConversation, { id });
  const conversation = replies && first && { ...first, replies };
  const [sentCount, setSentCount] = useState(0);
  useMarkAsRead(conversation ? [...conversation.replies, conversation.firstMessage] : []);
  return (
    <LoadedScreen read={{ ...read, data: conversation }}>
      {({ firstMessage, replyToName, ...loaded }) => (
        <Screen
          narrow
          scrollable={false}
          title={replyToName ?? capitalised(firstMessage.kind)}
          footer={
            replyToName !== null && (
              <ReplyBox key={sentCount} messageId={id} onSent={() => setSentCount(sentCount + 1)} />
            )
          }
        >
          <ConversationView
            firstMessage={firstMessage}
            replies={loaded.replies}
            onLoadEarlier={hasMore ? loadMore : undefined}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
