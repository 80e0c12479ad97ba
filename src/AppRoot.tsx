import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ColorsProvider } from '@/design/useColors';
import { type Environment, EnvironmentContext } from '@/device/environment';

void preventAutoHideAsync();

const routeContext = require.context('../app', true, /\.tsx$/);

/** The whole app. Each entry point passes in its server address and device adapters. */
export function AppRoot(environment: Environment): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Montserrat_700Bold,
    ...Ionicons.font,
  });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <EnvironmentContext value={environment}>
      <ColorsProvider>
        <ExpoRoot context={routeContext} />
      </ColorsProvider>
    </EnvironmentContext>
  );
}
