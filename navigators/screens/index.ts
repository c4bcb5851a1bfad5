import { allows, type Holder } from '@chalkline/domain/access';
import { tabIcons, type ScreenDefinition, type TabName } from '../screen';
import { attendanceScreens } from './attendance';
import { examsScreens } from './exams';
import { feesScreens } from './fees';
import { importsScreens } from './imports';
import { libraryScreens } from './library';
import { messagesScreens } from './messages';
import { officeScreens } from './office';
import { oversightScreens } from './oversight';
import { payrollScreens } from './payroll';
import { schoolDayScreens } from './schoolDay';

const screens = {
  ...schoolDayScreens,
  ...officeScreens,
  ...attendanceScreens,
  ...examsScreens,
  ...feesScreens,
  ...importsScreens,
  ...libraryScreens,
  ...messagesScreens,
  ...oversightScreens,
  ...payrollScreens,
};

export type ScreenName = keyof typeof screens;
export type ParamsOf<Name extends ScreenName> =
  (typeof screens)[Name] extends ScreenDefinition<infer Params> ? Params : never;

export interface RegisteredScreen extends ScreenDefinition {
  name: string;
  tab: TabName;
}

export const screenList: RegisteredScreen[] = Object.entries<ScreenDefinition>(screens).map(
  ([name, definition]) => ({
    name,
    tab: 'Home',
    ...definition,
  }),
);

export const getAllowedScreens = (user: Holder): RegisteredScreen[] =>
  screenList.filter(({ access }) => allows(access, user));

export function getTabs(user: Holder): { name: TabName; screens: RegisteredScreen[] }[] {
  const allowedScreens = getAllowedScreens(user);
  return (Object.keys(tabIcons) as TabName[])
    .filter((tabName) => allowedScreens.some(({ name }) => name === tabName))
    .map((name) => ({ name, screens: allowedScreens.filter(({ tab }) => tab === name) }));
}
