import { fireEventAsync, screen } from '@testing-library/react-native';
import { createHistoryImport } from '../../fixtures/imports';
import { loseConnection } from '../../support/loseConnection';
import { pressButton } from '../../support/pressButton';
import {
  createImportServer,
  FILE_TEXT,
  IMPORT_ROUTE,
  LATEST_ROUTE,
  PREVIEW_ROUTE,
  renderImportScreen,
  renderWithPickedFile,
  UNDO_ROUTE,
} from './renderImportScreen';

const CELLS_LABEL = 'Cells from your sheet';

async function pasteCells(text: string): Promise<void> {
  await pressButton('Paste cells');
  await fireEventAsync.changeText(screen.getByLabelText(CELLS_LABEL), text);
}

describe('choosing a source', () => {
  it('shows a skeleton while loading', async () => {
    await renderImportScreen(createImportServer().hold(LATEST_ROUTE));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('offers an import when only the latest one fails to load', async () => {
    await renderImportScreen(
      createImportServer().refuse(LATEST_ROUTE, 500, 'Try later.'),
    );

    expect(
      await screen.findByText('Couldn’t load your latest import.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
  });

  it('shows a refusal instead of the buttons', async () => {
    await renderImportScreen(
      createImportServer().refuse(LATEST_ROUTE, 403, 'Only the commissioner.'),
    );

    expect(await screen.findByText('Only the commissioner.')).toBeOnTheScreen();
    expect(screen.queryByText('Choose file')).toBeNull();
  });

  it('says that importing needs a connection', async () => {
    const { server } = await renderImportScreen();
    await screen.findByText('Choose file');

    await loseConnection(server);

    expect(
      await screen.findByText('Importing needs a connection.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
  });

  it('sends nothing when the picker is cancelled', async () => {
    const { server } = await renderImportScreen();

    await pressButton('Choose file');

    expect(server.getRequests(PREVIEW_ROUTE)).toEqual([]);
  });

  it.each([
    [/That is a workbook/, { fileName: 'Poker.XLSX' }],
    [/over 5 MB/, { byteCount: 6_000_000 }],
    [
      /couldn’t be opened as text/,
      { readText: () => Promise.reject(new Error('not UTF-8')) },
    ],
  ])('refuses a file before sending it: %s', async (expectedMessage, file) => {
    const { server } = await renderWithPickedFile(createImportServer(), file);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(server.getRequests(PREVIEW_ROUTE)).toEqual([]);
  });

  it('pastes the clipboard’s cells', async () => {
    const { services } = await renderImportScreen();
    services.clipboard.getText.mockResolvedValue('Date\tAna');
    await pressButton('Paste cells');

    await pressButton('Paste');

    expect(screen.getByLabelText(CELLS_LABEL)).toHaveDisplayValue('Date\tAna');
  });

  it('says when the clipboard has nothing to paste', async () => {
    await renderImportScreen();
    await pressButton('Paste cells');

    await pressButton('Paste');

    expect(await screen.findByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  it('previews pasted cells', async () => {
    const { server } = await renderImportScreen();
    await pasteCells('Date\tAna');

    await pressButton('Preview');

    expect(await screen.findByText('1 session')).toBeOnTheScreen();
    expect(server.getRequests(PREVIEW_ROUTE)).toMatchObject([
      { body: { text: 'Date\tAna' } },
    ]);
  });

  it('keeps pasted cells that the server cannot read', async () => {
    await renderImportScreen(
      createImportServer().refuse(PREVIEW_ROUTE, 422, 'No table was found.'),
    );
    await pasteCells('hello');
    await pressButton('Preview');

    await pressButton('Edit the cells');

    expect(screen.getByLabelText(CELLS_LABEL)).toHaveDisplayValue('hello');
  });

  it('asks before pasted cells are lost', async () => {
    const { hasGoneBack } = await renderImportScreen();
    await pasteCells('hello');
    await pressButton('Back');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
    expect(hasGoneBack()).toBe(false);
  });
});

describe('importing', () => {
  it('sends the file', async () => {
    const { server } = await renderWithPickedFile();

    await pressButton('Import 1 session');

    expect(server.getRequests(IMPORT_ROUTE)).toMatchObject([
      { body: { fileName: 'history.csv', text: FILE_TEXT } },
    ]);
  });

  it('shows what was added', async () => {
    await renderWithPickedFile();

    await pressButton('Import 1 session');

    expect(await screen.findByLabelText('Results: 80')).toBeOnTheScreen();
  });

  it('retries a failed import with the same id', async () => {
    const { server } = await renderWithPickedFile(
      createImportServer().refuse(IMPORT_ROUTE, 503, 'Try again soon.'),
    );
    await pressButton('Import 1 session');
    await screen.findByText('Try again soon.');

    await pressButton('Import 1 session');

    const [firstRequest, secondRequest] = server.getRequests(IMPORT_ROUTE);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('leads to the all-time standings', async () => {
    const { navigations } = await renderWithPickedFile();
    await pressButton('Import 1 session');

    await pressButton('See standings');

    expect(navigations).toMatchObject([{ name: 'LeagueArchive' }]);
  });
});

describe('undoing', () => {
  it('undoes the import that was just made', async () => {
    const { server } = await renderWithPickedFile();
    await pressButton('Import 1 session');
    await pressButton('Undo import');

    await pressButton('Remove 12 sessions');

    expect(await screen.findByText('Choose file')).toBeOnTheScreen();
    expect(server.getRequests(UNDO_ROUTE)).toHaveLength(1);
  });

  it('is disabled offline', async () => {
    const { server } = await renderWithPickedFile();
    await pressButton('Import 1 session');
    await screen.findByText('It’s in the books');

    await loseConnection(server);

    expect(screen.getByRole('button', { name: 'Undo import' })).toBeDisabled();
  });

  it('shows why the latest import could not be undone', async () => {
    await renderImportScreen(
      createImportServer()
        .reply(LATEST_ROUTE, { latestImport: createHistoryImport() })
        .refuse(UNDO_ROUTE, 409, 'Only the latest import.'),
    );
    await pressButton('Undo import');

    await pressButton('Remove 12 sessions');

    expect(
      await screen.findByText('Only the latest import.'),
    ).toBeOnTheScreen();
  });
});
