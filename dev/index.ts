import { startApp } from '@/app/start';
import { createLocalPushGateway } from './app/localPushGateway';

startApp({ pushGateway: createLocalPushGateway() });
