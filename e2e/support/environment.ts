import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const PRINT_FREE_PORT_SCRIPT = `
  const server = require('node:net').createServer().listen(0, '127.0.0.1', () => {
    process.stdout.write(String(server.address().port));
    server.close();
  });`;

/** The first call stores a free port in `variableName`, which Playwright's workers inherit. */
function reservePort(variableName: string): string {
  // A child process, because a Playwright config is synchronous.
  const port =
    process.env[variableName] ?? execFileSync(process.execPath, ['-e', PRINT_FREE_PORT_SCRIPT]).toString();
  process.env[variableName] = port;
  return port;
}

export const API_PORT = reservePort('E2E_API_PORT');
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_PORT = reservePort('E2E_APP_PORT');
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

/** Undefined selects the browser that `npx playwright install chromium` downloads. */
export function findChromiumPath(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => join(directory, name)))
      .find((path) => existsSync(path))
  );
}
