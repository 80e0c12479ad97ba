import { createContext, useContext } from 'react';

import type { DeviceAdapters } from './adapters';

export interface Environment {
  apiUrl: string;
  adapters: DeviceAdapters;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = useContext(EnvironmentContext);
  if (!environment) throw new Error('useEnvironment requires an EnvironmentContext provider');
  return environment;
}

export function useAdapters(): DeviceAdapters {
  return useEnvironment().adapters;
}
