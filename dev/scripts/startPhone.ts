// Serves the production entry and the dev server to a phone on the local network.
import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';

const SERVER_PORT = 8000;
const PRIVATE_ADDRESS_PATTERN = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

function findPrivateAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap((interfaces) => interfaces ?? [])
    .find(({ address }) => PRIVATE_ADDRESS_PATTERN.test(address))?.address;
}

const address = process.env.LAN_ADDRESS ?? findPrivateAddress();
if (!address) {
  console.error('No private IPv4 address found. Join the network of the phone, or set LAN_ADDRESS.');
  process.exit(1);
}

const apiUrl = `http://${address}:${SERVER_PORT}`;
console.log(`The phone connects to ${apiUrl}. To use another address of this computer, set LAN_ADDRESS.`);

concurrently(
  [
    `npm run dev:server -- --host ${address}`,
    {
      command: 'expo start --dev-client --lan',
      env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: address },
    },
  ],
  { raw: true, killOthersOn: ['success', 'failure'] },
).result.catch(() => {
  process.exitCode = 1;
});
