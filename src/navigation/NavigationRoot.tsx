import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import OverlayProvider from '../components/Layout/OverlayProvider';
import type { AppStore } from '../store/createStore';
import { colors } from '../theme/colors';
import type { RootStackParamList } from './rootStack';

const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.highlight,
    background: colors.background,
    card: colors.card,
    text: colors.foreground,
    border: colors.divider,
    notification: colors.highlight,
  },
};

type NavigationRootProps = ComponentProps<
  typeof NavigationContainer<RootStackParamList>
> & { store: AppStore };

/** The providers around a navigator, for both the signed-in and the signed-out app. */
export default function NavigationRoot({
  store,
  children,
  ...containerProps
}: NavigationRootProps): ReactNode {
  return (
    <StoreProvider store={store}>
      <NavigationContainer theme={navigationTheme} {...containerProps}>
        <OverlayProvider>{children}</OverlayProvider>
      </NavigationContainer>
    </StoreProvider>
  );
}
