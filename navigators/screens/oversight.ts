import { listAuditEntries } from '@chalkline/domain/oversight/audit';
import { listOwnSessions } from '@chalkline/domain/oversight/sessions';
import { defineScreen } from '../screen';

export const oversightScreens = {
  Oversight: defineScreen({
    path: 'oversight',
    title: 'Oversight',
    shortcut: 'oversight',
    access: listAuditEntries.access,
    load: () => import('@/app/admin/oversight/OversightScreen'),
  }),
  Sessions: defineScreen({
    path: 'profile/sign-ins',
    title: 'Your sign-ins',
    tab: 'Profile',
    access: listOwnSessions.access,
    load: () => import('@/app/common/oversight/SessionsScreen'),
  }),
};
