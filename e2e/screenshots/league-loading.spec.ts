import { findLeague } from '../support/leagues';
import type { Endpoint } from '../support/PhoneNetwork';
import { test } from '../support/screenshotFixtures';

interface QueryScreen {
  name: string;
  endpoint: Endpoint;
  link: string;
  /** Opens a screen that has no link of its own. */
  buttonName?: string;
  tabName?: string;
}

const QUERY_SCREENS: QueryScreen[] = [
  { name: 'list', endpoint: 'GET /leagues', link: 'leagues' },
  { name: 'home', endpoint: 'GET /leagues/:id', link: 'leagues/:id' },
  {
    name: 'settings',
    endpoint: 'GET /leagues/:id',
    link: 'leagues/:id/settings',
  },
  {
    name: 'archive',
    endpoint: 'GET /leagues/:id/seasons',
    link: 'leagues/:id/archive',
  },
  {
    name: 'archive-all-time',
    endpoint: 'GET /leagues/:id/all-time-standings',
    link: 'leagues/:id/archive',
    tabName: 'All-time',
  },
  {
    name: 'archive-fish',
    endpoint: 'GET /leagues/:id/fish',
    link: 'leagues/:id/archive',
    tabName: 'Fish',
  },
  {
    name: 'join-requests',
    endpoint: 'GET /leagues/:id/pending-members',
    link: 'leagues/:id/settings',
  },
  { name: 'find', endpoint: 'GET /public-leagues', link: 'find-a-table' },
  {
    name: 'members',
    endpoint: 'GET /leagues/:id/members',
    link: 'leagues/:id/settings',
    buttonName: 'Members',
  },
  {
    name: 'hand-over',
    endpoint: 'GET /leagues/:id/members',
    link: 'leagues/:id/settings',
    buttonName: 'Hand over the league',
  },
  {
    name: 'archive-season',
    endpoint: 'GET /leagues/:id/seasons/:seasonId',
    link: 'leagues/:id/archive',
    buttonName: 'Season 3',
  },
];

for (const { name, endpoint, link, buttonName, tabName } of QUERY_SCREENS) {
  test(`${name} loading and error`, async ({
    phone,
    page,
    player,
    captureScreen,
  }) => {
    const screenLink = link.replace(':id', (await findLeague(player)).id);
    const openScreen = async (): Promise<void> => {
      if (buttonName) {
        await page.getByRole('button', { name: buttonName }).click();
      }
      if (tabName) {
        await page.getByRole('tab', { name: tabName }).click();
      }
    };
    await phone.network.holdResponse(endpoint);
    await phone.launchApp({ player, link: screenLink });
    await openScreen();
    await page.getByLabel('Loading').filter({ visible: true }).waitFor();
    await captureScreen(`${name}-loading`);

    await phone.network.failResponse(endpoint);
    await phone.restartApp(screenLink);
    await openScreen();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(`${name}-error`);
  });
}
