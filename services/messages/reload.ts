import { getHome } from '@chalkline/domain/home';
import { getConversation, getInboxStatus, listInbox } from '@chalkline/domain/messages/messages';
import { reloadQueries } from '../api/queries';

const reloadEndpoint = ({ path }: { path: string }) => void reloadQueries([path]);

export const reloadInboxStatus = () => reloadEndpoint(getInboxStatus);

export const reloadMessageReads = () => [listInbox, getConversation, getHome].forEach(reloadEndpoint);
