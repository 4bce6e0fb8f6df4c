import './global.css';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import ErrorBoundary from './src/components/Feedback/ErrorBoundary';
import DeviceProviders from './src/components/Layout/DeviceProviders';
import RootNavigator from './src/navigation/RootNavigator';
import { usePendingLink } from './src/navigation/usePendingLink';
import type { DeviceServices } from './src/services/deviceServices';

interface AppProps {
  services: DeviceServices;
}

export default function App({ services }: AppProps): ReactNode {
  // Above the boundary, so that Retry does not reopen a launch link whose screen failed.
  const pendingLink = usePendingLink(services);

  return (
    <DeviceProviders services={services}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary>
        <RootNavigator pendingLink={pendingLink} />
      </ErrorBoundary>
    </DeviceProviders>
  );
}
