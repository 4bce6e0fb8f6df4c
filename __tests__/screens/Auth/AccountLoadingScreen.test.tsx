import { screen } from '@testing-library/react-native';
import AccountLoadingScreen from '../../../src/screens/Auth/AccountLoadingScreen';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const SERVER_ERROR = { status: 500, message: 'Try again.' };

function renderAccountLoading(queryOverrides = {}) {
  const query = { isFetching: false, refetch: jest.fn(), ...queryOverrides };
  return renderScreen(() => <AccountLoadingScreen query={query} />);
}

it('shows a skeleton while loading', async () => {
  await renderAccountLoading({ isFetching: true });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('requests the account again on Retry', async () => {
  const refetch = jest.fn();
  await renderAccountLoading({ error: SERVER_ERROR, refetch });

  await pressButton('Retry');

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('lets the user sign out after a failure', async () => {
  const { auth } = await renderAccountLoading({ error: SERVER_ERROR });

  await pressButton('Sign out');

  expect(auth.signOut).toHaveBeenCalledTimes(1);
});
