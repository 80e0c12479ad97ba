import { focusManager, onlineManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

const CLOCK_INTERVAL_MS = 30_000;

const subscribeToOnline = (listener: () => void): (() => void) => onlineManager.subscribe(listener);
const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}

/** Whether the user can see this screen now. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}

/** The current time, refreshed twice a minute and when the app returns to the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, CLOCK_INTERVAL_MS);
    const unsubscribe = subscribeToFocus(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
