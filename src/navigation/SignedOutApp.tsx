import { useState, type ReactNode } from 'react';
import EnterCodeScreen from '../screens/Auth/EnterCodeScreen';
import SignInScreen from '../screens/Auth/SignInScreen';
import WelcomeScreen from '../screens/Onboarding/WelcomeScreen';
import { useServices } from '../services/ServicesContext';
import { createStore } from '../store/createStore';
import NavigationRoot from './NavigationRoot';
import { RootStack, STACK_SCREEN_OPTIONS } from './rootStack';

interface SignedOutAppProps {
  hasSeenWelcome: boolean;
}

export default function SignedOutApp({
  hasSeenWelcome,
}: SignedOutAppProps): ReactNode {
  const services = useServices();
  const [store] = useState(() => createStore({ services, credentials: null }));

  return (
    <NavigationRoot store={store}>
      <RootStack.Navigator
        initialRouteName={hasSeenWelcome ? 'SignIn' : 'Welcome'}
        screenOptions={STACK_SCREEN_OPTIONS}
      >
        <RootStack.Screen name="Welcome" component={WelcomeScreen} />
        <RootStack.Screen name="SignIn" component={SignInScreen} />
        <RootStack.Screen name="EnterCode" component={EnterCodeScreen} />
      </RootStack.Navigator>
    </NavigationRoot>
  );
}
