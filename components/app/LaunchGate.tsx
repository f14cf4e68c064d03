import { PermanentMarker_400Regular } from '@expo-google-fonts/permanent-marker/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { MARKER_FONT_FAMILY } from '@/constants/designTokens';
import { ProjectStoreContext } from '@/contexts/ProjectStoreContext';
import { useStoreLoader } from '@/hooks/useStoreLoader';
import { ActionButton } from '../common/ActionButton';
import { FullScreenMessage } from './FullScreenMessage';

void SplashScreen.preventAutoHideAsync();

const FONTS = { [MARKER_FONT_FAMILY]: PermanentMarker_400Regular, ...Ionicons.font };

/** Keeps the splash screen until the fonts and the database have loaded or failed. */
export function LaunchGate({ children }: PropsWithChildren): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { loadState, isLoading, retryLoad } = useStoreLoader();
  const isSettled = (areFontsLoaded || fontError !== null) && loadState.status !== 'loading';

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (loadState.status === 'ready') {
    return <ProjectStoreContext value={loadState.store}>{children}</ProjectStoreContext>;
  }
  if (loadState.status === 'newerSchema') {
    return (
      <FullScreenMessage
        icon="arrow-up-circle-outline"
        title="Update Toolroll"
        message="Your projects were saved by a newer version. Update the app to open them. Nothing was changed."
      />
    );
  }
  return (
    <FullScreenMessage
      icon="warning-outline"
      iconColor="error"
      title="Can’t open your projects"
      message="Nothing was changed or deleted. Check that your phone has free storage, then try again."
    >
      <ActionButton label="Retry" icon="refresh" isBusy={isLoading} onPress={retryLoad} />
    </FullScreenMessage>
  );
}
