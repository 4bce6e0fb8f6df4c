import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ImportQuestion } from '../../../src/store/api/generated/imports';
import { createImportPreview, IMPORT_COLUMNS } from '../../fixtures/imports';
import { pressButton } from '../../support/pressButton';
import {
  createImportServer,
  getLatestPreviewBody,
  PREVIEW_ROUTE,
  renderPreview,
  renderWithPickedFile,
  selectOption,
} from './renderImportScreen';

describe('import questions', () => {
  it.each<[string, ImportQuestion, object]>([
    [
      'July 6',
      {
        kind: 'dateOrder',
        cellText: '6/7/2025',
        readings: { monthFirst: 'June 7', dayFirst: 'July 6' },
      },
      { dateOrder: 'dayFirst' },
    ],
    [
      '$20',
      {
        kind: 'amountUnit',
        cellText: '2000',
        readings: { cents: '$20', wholeUnits: '$2,000' },
      },
      { amountUnit: 'cents' },
    ],
    ['2026', { kind: 'year', cellText: 'Jun 14' }, { year: 2026 }],
  ])('sends the answer %s', async (optionName, question, expectedOptions) => {
    const { server } = await renderPreview({
      columns: IMPORT_COLUMNS,
      questions: [question],
      summary: null,
    });
    await selectOption(optionName);

    await pressButton('Continue');

    expect(getLatestPreviewBody(server)).toMatchObject({
      options: expectedOptions,
    });
  });

  it('goes back to the previous question with its answer', async () => {
    const readings = { monthFirst: 'June 7', dayFirst: 'July 6' };
    await renderPreview({
      columns: IMPORT_COLUMNS,
      questions: [
        { kind: 'dateOrder', cellText: '6/7', readings },
        { kind: 'year', cellText: '6/7' },
      ],
      summary: null,
    });
    await selectOption('June 7');
    await pressButton('Continue');
    await screen.findByText('Which year was this?');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'June 7' })).toBeChecked();
  });
});

describe('import columns', () => {
  it('says which column is missing', async () => {
    await renderPreview({
      columns: IMPORT_COLUMNS.slice(1),
      questions: [],
      summary: null,
    });

    expect(
      await screen.findByText('Choose the column with the dates.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('asks before a changed column is lost', async () => {
    await renderPreview();
    await pressButton(/Columns/);
    await pressButton(/Saldo/);
    await selectOption('Cash-out');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('moves a role to the chosen column', async () => {
    const { server } = await renderPreview({
      ...createImportPreview(),
      columns: [
        ...IMPORT_COLUMNS,
        { header: 'Nome', sampleCells: [], role: 'ignored' },
      ],
    });
    await pressButton(/Columns/);
    await pressButton(/Nome/);
    await selectOption('Player');

    await pressButton('Continue');

    expect(getLatestPreviewBody(server)).toMatchObject({
      options: { columnRoles: ['date', 'ignored', 'net', 'player'] },
    });
  });
});

describe('import preview', () => {
  it('shows a skeleton while the file is read', async () => {
    await renderWithPickedFile(createImportServer().hold(PREVIEW_ROUTE));

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('retries after a failure', async () => {
    const { server } = await renderWithPickedFile(
      createImportServer().refuse(PREVIEW_ROUTE, 500, 'Something broke.'),
    );
    await screen.findByText('Something broke.');
    server.reply(PREVIEW_ROUTE, createImportPreview());

    await pressButton('Retry');

    expect(await screen.findByText('1 session')).toBeOnTheScreen();
  });

  it('shows each player’s total', async () => {
    await renderPreview();

    expect(
      await screen.findByRole('button', { name: /Ben/ }),
    ).toHaveTextContent(/New guest.*−\$10\.50/);
  });

  it('marks an unbalanced session', async () => {
    await renderPreview();

    await fireEventAsync.press(
      await screen.findByRole('tab', { name: 'Sessions' }),
    );

    expect(screen.getByText('Off by 0.50')).toBeOnTheScreen();
  });

  it.each([
    ['names the row of a warning', 'Row 7'],
    ['counts the warnings that are not listed', 'And 2 more'],
  ])('%s', async (_description, expectedText) => {
    const warnings = [
      { rowNumber: 7, message: 'Not a date.', isLeftOut: true },
    ];
    await renderPreview(createImportPreview({ warnings, warningCount: 3 }));

    await pressButton(/Some results are left out/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers no link to the warnings while they are listed', async () => {
    await renderPreview(createImportPreview({ warningCount: 1 }));

    await pressButton(/1 warning/);

    expect(screen.queryByRole('button', { name: /1 warning/ })).toBeNull();
  });

  it.each([
    [4, 'Nothing new here'],
    [0, 'No sessions found'],
  ])(
    'offers no import for %i known and no new sessions',
    async (knownSessionCount, expectedTitle) => {
      await renderPreview(
        createImportPreview({ newSessionCount: 0, knownSessionCount }),
      );

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
    },
  );
});
