import './global.css';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import type { DeviceServices } from './src/services/deviceServices';
import { ServicesContext } from './src/services/ServicesContext';
import { createStore } from './src/store/createStore';

interface AppProps {
  services: DeviceServices;
}

export default function App({ services }: AppProps): ReactElement {
  const [store] = useState(() => createStore({ services, credentials: null }));

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <View className="flex-1 bg-background" />
      </Provider>
    </ServicesContext>
  );
}
