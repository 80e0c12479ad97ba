import Constants from 'expo-constants';
import { z } from 'zod';

const buildConfigSchema = z.object({
  apiUrl: z
    .url('PAWHAIL_API_URL must be set to the server’s URL when the app is built')
    .transform((url) => url.replace(/\/$/, '')),
  googleWebClientId: z.string().optional(),
  googleIosClientId: z.string().optional(),
  hasMapsKey: z.object({ android: z.boolean(), ios: z.boolean() }),
});

export type BuildConfig = z.output<typeof buildConfigSchema>;

/** Reads the values that app.config.ts took from the environment. */
export function readBuildConfig(): BuildConfig {
  return buildConfigSchema.parse(Constants.expoConfig?.extra);
}
