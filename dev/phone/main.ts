import { AppRegistry, TextInput } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createBrowserServices } from './createBrowserServices';
import { PhoneStore } from './phoneStore';
import { reportFontScale } from './reportFontScale';
import './phone.css';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web names currentlyFocusedField.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

window.phoneStore = new PhoneStore();
reportFontScale(window.phoneStore);

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { services: createBrowserServices(window.phoneStore) },
});
