import { counted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { UpcomingEvents } from '../events/UpcomingEvents';
import type { HomePart } from '../home/part';

export const getMessagesPart: HomePart = ({ home: { messages }, profile, nav }) => {
  if (!messages) return {};
  const { unreadCount, upcomingEvents } = messages;
  const link = { topic: topics.messages, onPress: () => nav.go('Messages') };
  return {
    stats: [profile.family && { label: 'Unread messages', value: unreadCount, ...link }],
    tasks: [!profile.family && unreadCount > 0 && { title: counted(unreadCount, 'unread message'), ...link }],
    sections: upcomingEvents.length > 0 && <UpcomingEvents events={upcomingEvents} />,
  };
};
