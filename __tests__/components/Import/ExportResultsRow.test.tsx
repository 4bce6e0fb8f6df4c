import { screen } from '@testing-library/react-native';
import ExportResultsRow from '../../../src/components/Import/ExportResultsRow';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const EXPORT_ROUTE = 'GET /leagues/league-1/export';
const RESULTS_EXPORT = {
  fileName: 'Büro-Runde.csv',
  csv: 'Date,Player',
  sessionCount: 1,
};

function ExportScreen() {
  return <ExportResultsRow leagueId="league-1" />;
}

describe('ExportResultsRow', () => {
  it('opens the share sheet with the file', async () => {
    const server = new FakeServer().reply(EXPORT_ROUTE, RESULTS_EXPORT);
    const { services } = await renderScreen(ExportScreen, { server });

    await pressButton(/Export results/);

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      fileName: 'Büro-Runde.csv',
      mimeType: 'text/csv',
      text: 'Date,Player',
    });
  });

  it('says when there is nothing to export', async () => {
    const server = new FakeServer().reply(EXPORT_ROUTE, {
      ...RESULTS_EXPORT,
      sessionCount: 0,
    });
    await renderScreen(ExportScreen, { server });

    await pressButton(/Export results/);

    expect(
      await screen.findByText('No results to export yet'),
    ).toBeOnTheScreen();
  });

  it('shows the server’s refusal', async () => {
    const server = new FakeServer().refuse(
      EXPORT_ROUTE,
      404,
      'No league found',
    );
    await renderScreen(ExportScreen, { server });

    await pressButton(/Export results/);

    expect(await screen.findByText('No league found')).toBeOnTheScreen();
  });
});
