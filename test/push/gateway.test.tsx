import { render, screen } from '@testing-library/react-native';
import { listInbox } from '@chalkline/domain/messages/messages';
import { App } from '@/app/App';
import { request } from '@/services/api/client';
import { useSession } from '@/services/session';
import { createScriptedPushGateway } from '../../dev/app/scriptedPushGateway';
import { launchAndSignIn } from '../support/phone/phoneTest';

test('a push that launches the app opens its message and marks it read', async () => {
  await launchAndSignIn('student');
  const [message] = (await request(listInbox, { filter: 'unread' })).items;
  const data = { messageId: message.id, userId: useSession.getState().profile.user.id };
  screen.unmount();
  useSession.setState({ started: false, profile: null });
  const pushGateway = createScriptedPushGateway('phone-token');

  render(<App pushGateway={pushGateway} />);
  pushGateway.emitOpen({ title: 'New message', body: '', data });

  expect(await screen.findByText('Read')).toBeOnTheScreen();
  expect(screen.getByText(message.body)).toBeOnTheScreen();
});
