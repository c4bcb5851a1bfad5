import { act, screen } from '@testing-library/react-native';
import { navigationRef, openScreen } from '@/hooks/useNav';
import { screenList } from '@/navigators/screens';
import { callEndpointAs, launchAndSignIn, waitUntilIdle } from '../support/phone/phoneTest';
import { resolveScreenExamples } from '../support/screenExamples';

const logins = ['parent', 'student', 'teacher', 'admin', 'trust'] as const;
const errorTextPattern =
  /^(Could not (load|refresh)|Something went wrong|Not (found|allowed)$)|undefined|NaN|\[object /;
let examples;

beforeAll(async () => {
  examples = Object.entries(await resolveScreenExamples(callEndpointAs)).flatMap(([name, screenExamples]) =>
    screenExamples.map((example) => ({ name, ...example })),
  );
});

afterEach(() => jest.mocked(console.error).mockRestore?.());

/** Error states, and strings outside a Text, which a browser accepts and a phone does not. */
function findTextProblems(node, parentType?: string): string[] {
  if (typeof node !== 'string')
    return (node.children ?? []).flatMap((child) => findTextProblems(child, node.type));
  if (parentType !== 'Text') return [`"${node}" is directly inside ${parentType}`];
  return errorTextPattern.test(node) ? [node] : [];
}

test('every registered screen has an example for one of the tested logins', () => {
  const names = examples.filter(({ login }) => logins.includes(login)).map(({ name }) => name);

  expect(new Set(names)).toEqual(new Set(screenList.map(({ name }) => name)));
});

test.each(logins)('every screen of the %s login renders without an error', async (login) => {
  const consoleError = jest.spyOn(console, 'error');
  const problems = [];
  await launchAndSignIn(login);

  for (const { name, params } of examples.filter((example) => example.login === login)) {
    await act(async () => openScreen(name, params));
    await waitUntilIdle();
    // Its example is a settled payment.
    expect(navigationRef.getCurrentRoute().name).toBe(name === 'Checkout' ? 'Payment' : name);
    const textProblems = findTextProblems({ children: [screen.toJSON()].flat() });
    problems.push(...[...textProblems, ...consoleError.mock.calls].map((problem) => `${name}: ${problem}`));
    consoleError.mockClear();
    if (navigationRef.canGoBack()) act(() => navigationRef.goBack());
  }

  expect(problems).toEqual([]);
});
