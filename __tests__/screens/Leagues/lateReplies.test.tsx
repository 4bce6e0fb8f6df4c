import { act, fireEvent, screen } from '@testing-library/react-native';
import CreateLeagueScreen from '../../../src/screens/Leagues/CreateLeagueScreen';
import JoinLeagueScreen from '../../../src/screens/Leagues/JoinLeagueScreen';
import { createJoinRequest, createLeague } from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

it.each([
  {
    Screen: CreateLeagueScreen,
    fieldLabel: 'League name',
    buttonLabel: 'Create league',
    route: 'POST /leagues',
    reply: createLeague(),
  },
  {
    Screen: JoinLeagueScreen,
    fieldLabel: 'Invite code',
    buttonLabel: 'Request seat',
    route: 'POST /join-requests',
    reply: createJoinRequest(),
  },
])(
  'replaces no screen when the reply to "$buttonLabel" arrives after Back',
  async ({ Screen, fieldLabel, buttonLabel, route, reply }) => {
    let sendReply;
    const replyPromise = new Promise(resolve => {
      sendReply = resolve;
    });
    const { navigations, hasGoneBack } = await renderScreen(Screen, {
      server: new FakeServer().reply(route, () => replyPromise),
    });
    fireEvent.changeText(screen.getByLabelText(fieldLabel), 'FRIDAY');
    await pressButton(buttonLabel);
    await pressButton('Back');

    await act(async () => sendReply(reply));

    expect(hasGoneBack()).toBe(true);
    expect(navigations).toEqual([]);
  },
);
