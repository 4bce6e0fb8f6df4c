import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  createImportPlayer,
  createImportPreview,
  MAYA,
} from '../../fixtures/imports';
import { pressButton } from '../../support/pressButton';
import {
  getLatestPreviewBody,
  PREVIEW_ROUTE,
  renderPreview,
  selectOption,
} from './renderImportScreen';

describe('import names', () => {
  it.each([
    ['Maya', { playerKey: 'ana', membershipId: MAYA.membershipId }],
    ['Ben', { playerKey: 'ana', guestName: 'Ben' }],
  ])('assigns a name to %s', async (targetName, expectedAssignment) => {
    const { server } = await renderPreview();
    await pressButton(/Ana/);

    await selectOption(targetName);

    expect(getLatestPreviewBody(server)).toMatchObject({
      options: { assignments: [expectedAssignment] },
    });
  });

  it('leaves a member their own name when a merge is undone', async () => {
    const filePlayers = [
      { playerKey: 'may', names: ['May'], guestName: 'May' },
      { playerKey: 'maya', names: ['maya'], guestName: 'maya 2' },
    ];
    const { server } = await renderPreview(
      createImportPreview({
        players: [
          createImportPlayer('Maya', { leaguePlayer: MAYA, filePlayers }),
        ],
      }),
    );
    await pressButton(/Merged with “May”/);

    await pressButton(/Undo the merge/);

    expect(getLatestPreviewBody(server)).toMatchObject({
      options: { assignments: [{ playerKey: 'may', guestName: 'May' }] },
    });
  });

  it('does not import until the preview shows a change', async () => {
    const { server } = await renderPreview();
    await pressButton(/Ana/);
    server.hold(PREVIEW_ROUTE);

    await selectOption('Maya');

    expect(
      await screen.findByRole('button', { name: 'Import 1 session' }),
    ).toBeDisabled();
  });

  it('asks before matched names are lost to a failed preview', async () => {
    const { server } = await renderPreview();
    await pressButton(/Ana/);
    server.refuse(PREVIEW_ROUTE, 500, 'Something broke.');
    await selectOption('Maya');
    await screen.findByText('Something broke.');

    await pressButton('Back');

    expect(await screen.findByText('Leave this import?')).toBeOnTheScreen();
  });

  it('asks before matched names are lost', async () => {
    await renderPreview();
    await pressButton(/Ana/);
    await selectOption('Maya');

    await pressButton('Back');

    expect(await screen.findByText('Leave this import?')).toBeOnTheScreen();
  });
});

describe('a file with many names', () => {
  async function openMatchSheet() {
    const guests = Array.from({ length: 999 }, (_, index) =>
      createImportPlayer(`Guest ${index + 1}`),
    );
    await renderPreview(
      createImportPreview({ players: [createImportPlayer('Ana'), ...guests] }),
    );
    await pressButton(/Ana/);
  }

  async function searchNames(text: string): Promise<void> {
    await fireEventAsync.changeText(
      await screen.findByLabelText('Search names'),
      text,
    );
  }

  it('lists 15 names to merge with and counts the rest', async () => {
    await openMatchSheet();

    expect(await screen.findAllByLabelText(/^Guest \d+$/)).toHaveLength(15);
    expect(screen.getByText('Search to find 984 more')).toBeOnTheScreen();
  });

  it('finds an unlisted name in any letter case', async () => {
    await openMatchSheet();

    await searchNames('GUEST 999');

    expect(await screen.findByLabelText('Guest 999')).toBeOnTheScreen();
  });

  it('says when no name matches the search', async () => {
    await openMatchSheet();

    await searchNames('zzz');

    expect(await screen.findByText('No names found')).toBeOnTheScreen();
  });
});
