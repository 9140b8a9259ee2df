import EventEmitter from 'eventemitter3';

import type { CheckResult } from '../../domain/planChecks';
import type { ScanTarget } from '../../shared/scanTypes';
import type { Session } from '../../sync/session';

type BulkResultEmitter = EventEmitter<Record<string, [CheckResult]>>;

const emitters = new WeakMap<Session, BulkResultEmitter>();

/** Carries the result of Case view or a sweep to the scanning screen beneath it. Events are named by target. */
export function getBulkResultEmitter(session: Session): BulkResultEmitter {
  const emitter = emitters.get(session) ?? new EventEmitter();
  emitters.set(session, emitter);
  return emitter;
}

export function getTargetKey(target: ScanTarget): string {
  if (target.kind === 'event') return `event:${target.eventId}:${target.stage}`;
  return target.kind === 'movementReturn' ? `movement:${target.movementId}` : target.kind;
}
