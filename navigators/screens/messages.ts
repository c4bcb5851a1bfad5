import { members } from '@chalkline/domain/access';
import { createEvent } from '@chalkline/domain/events/events';
import { sendMessage } from '@chalkline/domain/messages/messages';
import { defineScreen } from '../screen';

export const messagesScreens = {
  Messages: defineScreen({
    path: 'messages',
    title: 'Messages',
    tab: 'Messages',
    access: members,
    load: () => import('@/app/tabs/MessagesScreen'),
  }),
  NewMessage: defineScreen({
    path: 'messages/new',
    title: 'New message',
    tab: 'Messages',
    access: sendMessage.access,
    load: () => import('@/app/common/messages/NewMessageScreen'),
  }),
  Message: defineScreen({
    path: 'messages/:id',
    title: 'Message',
    tab: 'Messages',
    access: members,
    load: () => import('@/app/common/messages/MessageScreen'),
  }),
  MessageRecipients: defineScreen({
    path: 'messages/:id/recipients',
    title: 'Recipients',
    tab: 'Messages',
    access: sendMessage.access,
    load: () => import('@/app/common/messages/RecipientsScreen'),
  }),
  Events: defineScreen({
    path: 'events',
    title: 'Events',
    shortcut: 'events',
    access: members,
    load: () => import('@/app/common/events/EventsScreen'),
  }),
  NewEvent: defineScreen({
    path: 'events/new',
    title: 'New event',
    access: createEvent.access,
    load: () => import('@/app/admin/events/NewEventScreen'),
  }),
  Event: defineScreen({
    path: 'events/:id',
    title: 'Event',
    access: members,
    load: () => import('@/app/common/events/EventScreen'),
  }),
  EditEvent: defineScreen({
    path: 'events/:id/edit',
    title: 'Edit event',
    access: createEvent.access,
    load: () => import('@/app/admin/events/EditEventScreen'),
  }),
  EventAttendees: defineScreen({
    path: 'events/:id/attendees',
    title: 'Attendees',
    access: createEvent.access,
    load: () => import('@/app/admin/events/AttendeesScreen'),
  }),
};
