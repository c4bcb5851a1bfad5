import type { Message } from '@chalkline/domain/messages/messages';
import { topics, type Topic } from '@/constants/topics';

export const topicsByKind: Record<Message['kind'], Topic> = {
  announcement: { icon: 'megaphone', tone: 'secondary' },
  notice: { icon: 'notifications', tone: 'warning' },
  direct: topics.messages,
};

export const getDisplayBody = ({ withdrawn, body }: Message) =>
  withdrawn ? 'This message was withdrawn.' : body;
