import { screen } from '@testing-library/react-native';
import SessionRecapScreen from '../../../src/screens/Session/SessionRecapScreen';
import { createSessionRecap, GUEST_NAME } from '../../fixtures/sessions';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const RECAP_ROUTE = 'GET /sessions/session/recap';
const params = { sessionId: 'session' };

function renderRecap(recap = createSessionRecap()) {
  return renderScreen(SessionRecapScreen, {
    params,
    server: new FakeServer().reply(RECAP_ROUTE, recap),
  });
}

it('shows a skeleton while loading', async () => {
  await renderScreen(SessionRecapScreen, {
    params,
    server: new FakeServer().hold(RECAP_ROUTE),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('says what failed after an error', async () => {
  await renderScreen(SessionRecapScreen, {
    params,
    server: new FakeServer().refuse(RECAP_ROUTE, 500, 'Try later.'),
  });

  expect(await screen.findByText('Couldn’t load the recap')).toBeOnTheScreen();
});

it.each([
  ['Maya+$45', { Maya: 4500, Theo: -4500 }],
  ['Maya & Theo+$10each', { Maya: 1000, Theo: 1000, RiverRat: -2000 }],
  ['Maya & 2 others$0each', { Maya: 0, Theo: 0, RiverRat: 0 }],
])('names the winner as %s', async (expectedText, netsByName) => {
  await renderRecap(createSessionRecap(netsByName));

  expect(await screen.findByTestId('winner')).toHaveTextContent(expectedText, {
    exact: false,
  });
});

it('shows the duration and the biggest loss', async () => {
  await renderRecap();

  expect(await screen.findByLabelText('Duration: 4h 18m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Biggest loss: −$60')).toBeOnTheScreen();
});

it('marks a guest', async () => {
  await renderRecap(createSessionRecap({ [GUEST_NAME]: 0 }));

  expect(await screen.findByTestId('result-row')).toHaveTextContent(/Guest/);
});

it('leaves the duration and buy-ins of an import unknown', async () => {
  await renderRecap(
    createSessionRecap(undefined, {
      isImported: true,
      endedAt: null,
      buyInTotal: null,
    }),
  );

  expect(await screen.findByLabelText('Duration: Unknown')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bought in: Unknown')).toBeOnTheScreen();
});

it('shows the difference of an unbalanced import', async () => {
  await renderRecap(
    createSessionRecap(undefined, { isImported: true, imbalance: -100 }),
  );

  expect(await screen.findByText('Off by 1')).toBeOnTheScreen();
});

it('shares the results as text', async () => {
  const { services } = await renderRecap(
    createSessionRecap({ Maya: 4500, Theo: -4500 }),
  );

  await pressButton('Share results');

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    'Thursday Game · Apr 8, 2021 · 4h 18m\n\nMaya +$45 (chicken dinner)\nTheo −$45',
  );
});

it.each([
  [/See standings/, { name: 'LeagueHome', params: { leagueId: 'league' } }],
  [/All entries/, { name: 'EntryHistory', params }],
  [/Theo/, { name: 'PlayerProfile', params: { userId: 'user-Theo' } }],
])('navigates from %s', async (buttonName, expectedNavigation) => {
  const { navigations } = await renderRecap();

  await pressButton(buttonName);

  expect(navigations).toEqual([expectedNavigation]);
});
