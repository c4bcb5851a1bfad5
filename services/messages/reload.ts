import { getHome } from '@chalkline/domain/home';
import { getConversation, getInboxStatus, listInbox } from '@chalkline/domain/messages/messages';
import { queryClient } from '../api/queries';

const reloadEndpoint = ({ path }: { path: string }) =>
  void queryClient.invalidateQueries({ queryKey: [path] });

export const reloadInboxStatus = () => reloadEndpoint(getInboxStatus);

export const reloadMessageReads = () => [listInbox, getConversation, getHome].forEach(reloadEndpoint);
