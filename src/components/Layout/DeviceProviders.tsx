import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { DeviceServices } from '../../services/deviceServices';
import { ServicesContext } from '../../services/ServicesContext';
import { colors } from '../../theme/colors';

interface DeviceProvidersProps {
  services: DeviceServices;
  children: ReactNode;
}

export default function DeviceProviders({
  services,
  children,
}: DeviceProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>{children}</KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
