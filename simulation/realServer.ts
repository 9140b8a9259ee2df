import axios, { type AxiosInstance } from 'axios';
import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import type { CompanySpec, TestUser } from '../e2e/support/testServer';
import type { PullResponse, SessionResponse } from '../src/shared/api/types';

const SERVER_DIRECTORY = join(__dirname, '../server');
const HEALTH_POLL_INTERVAL_MS = 100;

export interface Company {
  id: string;
  credentials: SessionResponse[];
}

export interface RealServer {
  baseUrl: string;
  databaseUrl: string;
  createCompany(spec: CompanySpec): Promise<Company>;
  /** The rows of one table, with camelCase columns. */
  getRows<Row>(company: Company, kind: string): Promise<Row[]>;
  /** Every page of a pull from zero, fetched without the app's code. */
  pullAllPages(token: string): Promise<PullResponse[]>;
  /** The version of the token's company, which every write increases. */
  getVersion(token: string): Promise<number>;
  /** Runs the back office's `roadcase` command. */
  runCommand(company: Company, ...commandArguments: string[]): Promise<{ exitCode: number; output: string }>;
  stop(): Promise<void>;
}

type PythonProcess = ChildProcessByStdio<Writable, Readable, null>;

function startPython(moduleArguments: string[], environment: Record<string, string> = {}): PythonProcess {
  return spawn('poetry', ['-C', SERVER_DIRECTORY, 'run', 'python', '-m', ...moduleArguments], {
    stdio: ['pipe', 'pipe', 'inherit'],
    env: { ...process.env, ...environment },
  });
}

const isRunning = (child: PythonProcess): boolean => child.exitCode === null && child.signalCode === null;

async function stopProcess(child: PythonProcess): Promise<void> {
  if (isRunning(child) && child.kill('SIGTERM')) await once(child, 'exit');
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function waitUntilHealthy(http: AxiosInstance, child: PythonProcess): Promise<void> {
  while (isRunning(child)) {
    const [health] = await Promise.allSettled([http.get('/health')]);
    if (health.status === 'fulfilled') return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  throw new Error(`The test server exited with exitCode=${child.exitCode} before it was healthy.`);
}

/** Starts the API on a temporary PostgreSQL database, which `stop` drops. */
export async function startRealServer(): Promise<RealServer> {
  const port = await findFreePort();
  const baseUrl = `http://127.0.0.1:${port}`;
  const http = axios.create({ baseURL: baseUrl, proxy: false });
  const apiProcess = startPython(['dev.test_server', '--port', String(port)]);
  await waitUntilHealthy(http, apiProcess);
  const databaseUrl = (await http.get<{ url: string }>('/dev/database')).data.url;
  const cliProcess = startPython(['dev.cli_worker'], { DATABASE_URL: databaseUrl });
  const cliLines = createInterface(cliProcess.stdout)[Symbol.asyncIterator]();

  return {
    baseUrl,
    databaseUrl,
    async createCompany(spec) {
      type Created = { companyId: string; users: Record<string, TestUser> };
      const { companyId, users } = (await http.post<Created>('/dev/companies', spec)).data;
      const credentials = Object.values(users).map(({ token, password, ...user }) => ({
        token,
        user: { ...user, companyId, hasPassword: Boolean(password) },
      }));
      return { id: companyId, credentials };
    },
    getRows: async <Row>(company: Company, kind: string) =>
      (await http.get<Row[]>(`/dev/companies/${company.id}/records/${kind}`)).data,
    async pullAllPages(token) {
      const pages: PullResponse[] = [];
      const headers = { Authorization: `Bearer ${token}` };
      while (pages.at(-1)?.hasMore !== false) {
        const params = { since: pages.at(-1)?.cursor ?? 0 };
        pages.push((await http.get<PullResponse>('/sync/pull', { headers, params })).data);
      }
      return pages;
    },
    async getVersion(token) {
      const headers = { Authorization: `Bearer ${token}` };
      const params = { since: Number.MAX_SAFE_INTEGER };
      return (await http.get<PullResponse>('/sync/pull', { headers, params })).data.cursor;
    },
    async runCommand(company, ...commandArguments) {
      cliProcess.stdin.write(`${JSON.stringify([...commandArguments, '--company', company.id])}\n`);
      const line = await cliLines.next();
      if (line.done) throw new Error(`The back office crashed on: ${commandArguments.join(' ')}`);
      return JSON.parse(line.value) as { exitCode: number; output: string };
    },
    async stop() {
      await stopProcess(cliProcess);
      await stopProcess(apiProcess);
    },
  };
}
