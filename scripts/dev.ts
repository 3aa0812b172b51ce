import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';

const SERVER_PORT = process.env.PORT ?? '3000';

/** Returns the address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

const lanAddress = findLanAddress();
const getApiUrl = (host: string): string =>
  process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${SERVER_PORT}`;

console.log(`
  Browser preview    http://localhost:8082
  Phone (Metro)      http://${lanAddress}:8081   open it in a development build
  Backend            http://localhost:${SERVER_PORT}   prints sign-in codes here
`);

const { result } = concurrently(
  [
    { name: 'preview', command: 'npm start -s -w dev', env: { EXPO_PUBLIC_API_URL: getApiUrl('localhost') } },
    { name: 'phone', command: 'npm start -s -w app', env: { EXPO_PUBLIC_API_URL: getApiUrl(lanAddress) } },
    {
      name: 'backend',
      command: 'npm run server -s -w dev',
      env: { HOST: process.env.HOST ?? '0.0.0.0', PORT: SERVER_PORT },
    },
    { name: 'editions', command: 'npm run editions -s -w dev' },
  ],
  { prefixColors: 'auto' },
);
result.catch(() => (process.exitCode = 1));
