import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/AppRoot';
import { readBuildConfig } from '@/config/buildConfig';
import { createNativeAdapters } from '@/device/native/adapters';

const buildConfig = readBuildConfig();
const adapters = createNativeAdapters(buildConfig);

function App(): ReactNode {
  return <AppRoot apiUrl={buildConfig.apiUrl} adapters={adapters} />;
}

registerRootComponent(App);
