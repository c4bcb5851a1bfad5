import type { Home } from '@chalkline/domain/home';
import type { Student } from '@chalkline/domain/students';
import type { Caller } from '../../context';

export function getMessagesHome(_ctx: Caller, _student?: Student): Home['messages'] {
  return undefined;
}
