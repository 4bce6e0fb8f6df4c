import { fireEventAsync, screen } from '@testing-library/react-native';
import ImportHistoryScreen from '../../../src/screens/Import/ImportHistoryScreen';
import type { PickedFile } from '../../../src/services/deviceServices';
import {
  createHistoryImport,
  createImportPreview,
} from '../../fixtures/imports';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

export const LATEST_ROUTE = 'GET /leagues/league-1/imports/latest';
export const PREVIEW_ROUTE = 'POST /leagues/league-1/imports/preview';
export const IMPORT_ROUTE = 'POST /leagues/league-1/imports';
export const UNDO_ROUTE = 'DELETE /leagues/league-1/imports/import-1';

export const FILE_TEXT = 'Quando,Chi,Saldo';

export function createImportServer(): FakeServer {
  return new FakeServer()
    .reply(LATEST_ROUTE, { latestImport: null })
    .reply(PREVIEW_ROUTE, createImportPreview())
    .reply(IMPORT_ROUTE, createHistoryImport())
    .reply(UNDO_ROUTE);
}

export function renderImportScreen(server = createImportServer()) {
  return renderScreen(ImportHistoryScreen, {
    params: { leagueId: 'league-1' },
    server,
  });
}

export async function renderWithPickedFile(
  server = createImportServer(),
  file: Partial<PickedFile> = {},
) {
  const rendered = await renderImportScreen(server);
  rendered.services.filePicker.pickFile.mockResolvedValue({
    fileName: 'history.csv',
    byteCount: FILE_TEXT.length,
    readText: async () => FILE_TEXT,
    ...file,
  });
  await pressButton('Choose file');
  return rendered;
}

export function renderPreview(preview = createImportPreview()) {
  return renderWithPickedFile(
    createImportServer().reply(PREVIEW_ROUTE, preview),
  );
}

export async function selectOption(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export function getLatestPreviewBody(server: FakeServer): unknown {
  return server.getRequests(PREVIEW_ROUTE).at(-1)?.body;
}
