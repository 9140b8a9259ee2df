import { EventEmitter } from 'eventemitter3';

import type { PushGateway, PushMessage } from '../../src/shared/services/types';

export interface FakePushGateway extends PushGateway {
  /** Throws unless the app has called `register`. */
  emitMessage(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const emitter = new EventEmitter<{ message: [PushMessage] }>();
  let isRegistered = false;
  return {
    register() {
      isRegistered = true;
      return Promise.resolve('fake-push-token');
    },
    onMessage(listener) {
      emitter.on('message', listener);
      return () => void emitter.off('message', listener);
    },
    emitMessage(message) {
      if (!isRegistered) throw new Error('emitMessage needs an earlier PushGateway.register call.');
      emitter.emit('message', message);
    },
  };
}
