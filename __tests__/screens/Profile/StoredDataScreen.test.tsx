import { screen } from '@testing-library/react-native';
import StoredDataScreen from '../../../src/screens/Profile/StoredDataScreen';
import { renderScreen } from '../../support/renderScreen';

it('names the crash report service', async () => {
  await renderScreen(StoredDataScreen);

  expect(screen.getByText(/Firebase Crashlytics/)).toBeOnTheScreen();
});

it('says what remains after an account is deleted', async () => {
  await renderScreen(StoredDataScreen);

  expect(screen.getByText(/Former player/)).toBeOnTheScreen();
});
