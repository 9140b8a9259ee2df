import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { decodeCapture, formatEvent } from './decodeCapture';

function replayCapture(path: string): void {
  // npm runs scripts in the package root, and INIT_CWD is the directory of the caller.
  const captureText = readFileSync(resolve(String(process.env.INIT_CWD ?? '.'), path), 'utf8');
  const { events, incompleteByteCount } = decodeCapture(captureText);
  events.forEach((event) => console.log(formatEvent(event)));
  if (incompleteByteCount > 0) console.error(`${path}: the last ${incompleteByteCount} bytes are incomplete`);
}

const [path, ...extraArguments] = process.argv.slice(2);
if (path === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run -s reader:replay -- FILE');
  process.exitCode = 2;
} else {
  try {
    replayCapture(path);
  } catch (error) {
    console.error(`${path}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
