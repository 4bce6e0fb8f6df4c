import { screen } from '@testing-library/react-native';
import ScreenLayout from '../../../src/components/Layout/ScreenLayout';
import ConfirmSheet from '../../../src/components/Sheet/ConfirmSheet';
import { loseConnection } from '../../support/loseConnection';
import { renderScreen } from '../../support/renderScreen';

async function renderOfflineSheet({ requiresConnection }) {
  const { server } = await renderScreen(() => (
    <ScreenLayout>
      <ConfirmSheet
        isOpen
        title="Delete it?"
        message="This can’t be undone."
        confirmLabel="Delete"
        requiresConnection={requiresConnection}
        onConfirm={jest.fn()}
        onClose={jest.fn()}
      />
    </ScreenLayout>
  ));
  await loseConnection(server);
}

it('disables an action that requires a connection while offline, and says why', async () => {
  await renderOfflineSheet({ requiresConnection: true });

  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('keeps a local action enabled while offline', async () => {
  await renderOfflineSheet({ requiresConnection: false });

  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});
