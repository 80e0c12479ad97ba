import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launch options for the Chromium named by CHROMIUM_PATH, or else the one on PATH. */
export function getLaunchOptions(): LaunchOptions {
  return { executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium') };
}
