import { useState } from 'react';
import { listInbox, sendMessage, type InboxFilter } from '@chalkline/domain/messages/messages';
import { InboxRow } from '@/components/messages/InboxRow';
import { SectionShortcuts } from '@/components/messages/SectionShortcuts';
import { Chips, type Option } from '@/components/ui/Choices';
import { CardList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useClock, useProfile } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

const filterOptions: Option<InboxFilter | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'announcements', label: 'Announcements' },
  { value: 'conversations', label: 'Conversations' },
];

function getEmptyMessage(filter: InboxFilter | undefined, query: string): string {
  if (query) return 'No messages match';
  return filter === 'unread' ? 'No unread messages' : `No ${filter ?? 'messages'} yet`;
}

export default function MessagesScreen() {
  const nav = useNav();
  const { user, can } = useProfile();
  const { today } = useClock();
  const [filter, setFilter] = useState<InboxFilter>();
  const [query, setQuery] = useState('');
  const read = usePaged(listInbox, { filter, q: query, limit: 25 }, { keepPrevious: true });
  const createAction = can(sendMessage) && { label: 'New message', onPress: () => nav.go('NewMessage') };
  return (
    <Screen narrow scrollable={false} createAction={createAction}>
      <CardList
        read={read}
        empty={{ topic: topics.messages, message: getEmptyMessage(filter, query), action: createAction }}
        header={
          <>
            {user.role === 'faculty' && <SectionShortcuts />}
            <SearchBox label="Search messages" onSearch={setQuery} />
            <Chips label="Show" options={filterOptions} value={filter} onChange={setFilter} />
          </>
        }
        renderCard={(item) => <InboxRow item={item} today={today} />}
      />
    </Screen>
  );
}
