import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { ActionButton } from '../common/ActionButton';
import { FullScreenMessage } from './FullScreenMessage';

/** The root error boundary. It replaces `AppRoot`, so it uses none of that component's providers. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { Viewport } = usePlatformServices();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Viewport>
      <StatusBar style="light" />
      <FullScreenMessage
        icon="construct-outline"
        title="Something went wrong"
        message="Everything you saved is still here."
      >
        <ActionButton label="Try again" icon="refresh" onPress={() => void retry()} />
      </FullScreenMessage>
    </Viewport>
  );
}
