// Defines `crypto.getRandomValues`, which Hermes lacks, before any module uses it.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
