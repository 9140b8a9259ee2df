import type { ReadRange } from './readerState';
import type { InventoryOptions, ReaderFault, RfidReader, TagRead } from './rfidReader';

export const SINGLE_READ_POWER_DBM = 12;
export const POWER_DBM_BY_RANGE: Record<ReadRange, number> = { short: 18, medium: 24, long: 30 };

/** `interrupted`: the link dropped, the reader failed, the app left the foreground or the claim lost the radio. */
export type PullEndReason = 'finished' | 'interrupted';

/** Receives the reads of one trigger pull. No call follows `onEnd`. */
export interface PullListener {
  onTag(read: TagRead): void;
  onEnd(reason: PullEndReason): void;
}

export interface RadioClaim {
  options: InventoryOptions;
  /** Called on each trigger press. `finishPull` stops the inventory while the trigger is still held. */
  onPull(finishPull: () => void): PullListener;
}

export interface Radio {
  /** The latest claim receives the trigger until the returned function is called. */
  addClaim(claim: RadioClaim): () => void;
  setReader(reader: RfidReader | null): void;
  setForeground(isForeground: boolean): void;
}

interface Pull {
  claim: RadioClaim;
  listener: PullListener;
  isStopping: boolean;
}

/** Runs an inventory while the trigger is held, for one claim at a time and only in the foreground. */
export function createRadio(onFault: (fault: ReaderFault) => void): Radio {
  let claims: RadioClaim[] = [];
  let reader: RfidReader | null = null;
  let isForeground = true;
  let pull: Pull | null = null;

  const getActiveClaim = (): RadioClaim | undefined => (isForeground ? claims[claims.length - 1] : undefined);

  function runCommand(command: (target: RfidReader) => Promise<void>): void {
    const target = reader;
    if (!target) return;
    command(target).catch(() => {
      // A command also rejects when the link drops, which the connection state already reports.
      if (reader !== target) return;
      onFault('radio');
      interruptPull();
    });
  }

  function endPull(reason: PullEndReason): void {
    const ended = pull;
    pull = null;
    ended?.listener.onEnd(reason);
  }

  function interruptPull(): void {
    if (pull && !pull.isStopping) runCommand((target) => target.stopInventory());
    endPull('interrupted');
  }

  /** Tags that arrive before the reader confirms the stop still belong to the pull. */
  function finishPull(finishing: Pull | null): void {
    if (!finishing || finishing !== pull || finishing.isStopping) return;
    finishing.isStopping = true;
    runCommand(async (target) => {
      await target.stopInventory();
      if (pull === finishing) endPull('finished');
    });
  }

  function startPull(): void {
    const claim = getActiveClaim();
    if (!claim) return;
    endPull('finished');
    const started: Pull = { claim, isStopping: false, listener: claim.onPull(() => finishPull(started)) };
    pull = started;
    runCommand((target) => target.startInventory(claim.options));
  }

  function applyActiveClaim(): void {
    const claim = getActiveClaim();
    if (pull && pull.claim !== claim) interruptPull();
    if (claim && !pull) runCommand((target) => target.prepareInventory(claim.options));
  }

  const handleTrigger = (isPressed: boolean): void => (isPressed ? startPull() : finishPull(pull));
  const handleTag = (read: TagRead): void => pull?.listener.onTag(read);
  const handleFault = (fault: ReaderFault): void => {
    onFault(fault);
    if (fault !== 'battery') interruptPull();
  };

  return {
    addClaim(claim) {
      claims.push(claim);
      applyActiveClaim();
      return () => {
        claims = claims.filter((other) => other !== claim);
        applyActiveClaim();
      };
    },
    setReader(nextReader) {
      reader?.events.off('trigger', handleTrigger).off('tag', handleTag).off('fault', handleFault);
      reader = nextReader;
      endPull('interrupted');
      reader?.events.on('trigger', handleTrigger).on('tag', handleTag).on('fault', handleFault);
      applyActiveClaim();
    },
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      applyActiveClaim();
    },
  };
}
