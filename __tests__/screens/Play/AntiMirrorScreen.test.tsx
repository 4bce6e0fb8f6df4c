import { screen } from '@testing-library/react-native';
import AntiMirrorScreen from '../../../src/screens/Play/AntiMirrorScreen';
import { createOwnMirror } from '../../fixtures/bots';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function renderAntiMirror(mirror = createOwnMirror()) {
  const server = new FakeServer().reply('GET /me/mirror', mirror);
  return renderScreen(AntiMirrorScreen, { server });
}

it('lists the habits that it can attack', async () => {
  await renderAntiMirror(createOwnMirror({ foldCount: 18, callCount: 7 }));

  expect(
    await screen.findByText('You fold to 72% of river bets'),
  ).toBeOnTheScreen();
});

it('explains that it has too few hands', async () => {
  await renderAntiMirror(createOwnMirror({ foldCount: 19, callCount: 0 }));

  expect(
    await screen.findByText('Too few hands to read you'),
  ).toBeOnTheScreen();
  expect(screen.getByText('19 of 20')).toBeOnTheScreen();
});

it('says when enough hands show no habit', async () => {
  await renderAntiMirror(createOwnMirror({ foldCount: 10, callCount: 10 }));

  expect(await screen.findByText('No leaks so far')).toBeOnTheScreen();
});

it('starts a training match', async () => {
  const { navigations } = await renderAntiMirror();

  await pressButton('Play the Anti-Mirror');

  expect(navigations).toEqual([
    { name: 'TrainingMatch', params: { opponent: { kind: 'antiMirror' } } },
  ]);
});

it('shows a skeleton while the profile loads', async () => {
  await renderScreen(AntiMirrorScreen, {
    server: new FakeServer().hold('GET /me/mirror'),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows an error when offline with no cached profile', async () => {
  await renderScreen(AntiMirrorScreen, {
    server: new FakeServer().setReachable(false),
  });

  expect(
    await screen.findByText('Couldn’t load your habits.'),
  ).toBeOnTheScreen();
});

it('can be played offline with no cached profile', async () => {
  const { navigations } = await renderScreen(AntiMirrorScreen, {
    server: new FakeServer().setReachable(false),
  });

  await pressButton('Play the Anti-Mirror');

  expect(navigations).toMatchObject([{ name: 'TrainingMatch' }]);
});
