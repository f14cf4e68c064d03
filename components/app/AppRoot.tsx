import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { colors } from '@/constants/designTokens';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { RootStack } from '../navigation/RootStack';
import { LaunchGate } from './LaunchGate';
import { RegionalProvider } from './RegionalProvider';
import { ToastProvider } from './ToastProvider';

export function AppRoot(): ReactElement {
  const { Viewport } = usePlatformServices();
  return (
    <Viewport>
      <GestureHandlerRootView style={styles.root}>
        <StatusBar style="light" />
        <KeyboardProvider>
          <ToastProvider>
            <LaunchGate>
              <RegionalProvider>
                <RootStack />
              </RegionalProvider>
            </LaunchGate>
          </ToastProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </Viewport>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.canvas },
});
