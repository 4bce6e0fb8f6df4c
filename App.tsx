import './global.css';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import ErrorBoundary from './src/components/Feedback/ErrorBoundary';
import DeviceProviders from './src/components/Layout/DeviceProviders';
import RootNavigator from './src/navigation/RootNavigator';
import type { DeviceServices } from './src/services/deviceServices';

interface AppProps {
  services: DeviceServices;
}

export default function App({ services }: AppProps): ReactNode {
  return (
    <DeviceProviders services={services}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </DeviceProviders>
  );
}
