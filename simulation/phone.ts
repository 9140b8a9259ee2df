import { createFakeSyncServices, type FakeSyncServices } from '../dev/fakes/syncServices';
import type { ActionContext, ActionPlan } from '../src/domain/action';
import type { UndoEntry } from '../src/domain/records';
import type { SessionResponse } from '../src/shared/api/types';
import type { ServerConnection } from '../src/shared/services/types';
import { createSession } from '../src/sync/createSession';
import type { Session } from '../src/sync/session';
import { startAppProcess, type AppProcess, type ProcessEnvironment } from './appProcess';
import type { ActionEntry } from './ledger';
import { createStageMonitor, type StageMonitor } from './stageMonitor';

/** One user on one phone. */
export interface Account {
  credentials: SessionResponse;
  stageMonitor: StageMonitor;
  lastUndoEntries: UndoEntry[];
}

/** A phone whose storage and clock outlive the app's process. */
export class Phone {
  readonly services: FakeSyncServices;
  readonly accounts = new Map<string, Account>();
  private running?: { appProcess: AppProcess; session: Session; account: Account };

  constructor(
    readonly name: string,
    server: ServerConnection,
    private readonly environment: ProcessEnvironment,
  ) {
    this.services = createFakeSyncServices({ server });
  }

  get session(): Session {
    return this.getRunning().session;
  }

  get account(): Account {
    return this.getRunning().account;
  }

  get isKilled(): boolean {
    return this.getRunning().appProcess.isKilled;
  }

  kill(): void {
    this.running?.appProcess.kill();
    // This only clears the dead process's timers and subscriptions. It may never resolve.
    void this.running?.session.stop();
  }

  /** Kills the app, and starts it as the user of `credentials`. */
  async launch(credentials: SessionResponse = this.account.credentials): Promise<void> {
    this.kill();
    const { ledger } = this.environment;
    const account = this.accounts.get(credentials.user.id) ?? {
      credentials,
      stageMonitor: createStageMonitor(`${this.name}/${credentials.user.name}`, ledger),
      lastUndoEntries: [],
    };
    this.accounts.set(credentials.user.id, account);
    const appProcess = startAppProcess(this.services, this.environment);
    const session = await createSession(appProcess.services, { ...credentials, deviceId: this.name });
    this.running = { appProcess, session, account };

    account.stageMonitor.recordRestart();
    account.stageMonitor.checkView(session.view);
    session.viewState.subscribe(({ view }) => appProcess.isKilled || account.stageMonitor.checkView(view));
  }

  /** Starts an action and records its outcome. It ends when the fake timers let its write finish. */
  startAction(planner: (context: ActionContext) => ActionPlan<unknown>): void {
    const { session, account, appProcess } = this.getRunning();
    const { ledger } = this.environment;
    const entry: ActionEntry = { userId: session.user.id, records: {}, outcome: 'interrupted' };
    ledger.actions.push(entry);
    session
      .runAction((context) => {
        const plan = planner(context);
        entry.records = plan.records ?? {};
        entry.records.scanReversals?.forEach(({ undo }) => ledger.correctedItemIds.add(undo.itemId));
        if (plan.records) ledger.trace.push(`  ${this.name} writes ${JSON.stringify(plan.records)}`);
        return plan;
      })
      .then(
        () => {
          if (appProcess.isKilled) return;
          entry.outcome = 'succeeded';
          account.stageMonitor.recordSuccess(entry.records);
          account.stageMonitor.checkView(session.view);
        },
        (error: Error) => {
          entry.outcome = 'failed';
          if (!error.message.startsWith('Injected'))
            ledger.violations.push(`An action threw: ${error.stack}`);
        },
      );
  }

  /** Records what Needs attention shows. */
  readAttentionEntries(): string[] {
    const { attentionEntries } = this.session.status.getState();
    for (const entry of attentionEntries) {
      if (entry.kind === 'operation') this.environment.ledger.listedOperations.set(entry.id, entry.operation);
    }
    return attentionEntries.map((entry) => entry.id);
  }

  private getRunning(): NonNullable<Phone['running']> {
    if (!this.running) throw new Error(`${this.name} has not been launched.`);
    return this.running;
  }
}
