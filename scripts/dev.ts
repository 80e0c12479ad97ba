// Starts the dev server, Metro for the phone, and the browser preview.
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

const lanHost =
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
// A phone on the same network reaches the API and the tags' pages at this address.
const serverUrl = process.env.PUBLIC_BASE_URL ?? `http://${lanHost}:8080`;
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', PAWHAIL_API_URL: serverUrl };

console.log(`In a development build on a phone, open http://${lanHost}:8081`);
concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev', env: { PUBLIC_BASE_URL: serverUrl } },
    { name: 'phone', command: 'expo start --dev-client --port 8081', env: expoEnvironment },
    { name: 'preview', command: 'expo start dev --port 8082', env: expoEnvironment },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
).result.catch(() => {
  process.exitCode = 1;
});
