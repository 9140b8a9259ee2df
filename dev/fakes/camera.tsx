import { EventEmitter } from 'eventemitter3';
import { useEffect, type ReactElement } from 'react';

import type { CameraPreviewProps, CameraService } from '../../src/shared/services/deviceTypes';
import { createFlag, type Flag } from './flag';
import { LabelScene } from './LabelScene';
import { getPermissionResult } from './permission';

export interface FakeCamera extends CameraService {
  isPermitted: Flag;
  /** True while a `Preview` is mounted. */
  isActive: Flag;
  isTorchOn: Flag;
  /** Reports `code` in `frameCount` consecutive frames. Throws unless a `Preview` is mounted. */
  presentCode(code: string, frameCount?: number): void;
  emitError(error: Error): void;
}

export function createFakeCamera(): FakeCamera {
  const emitter = new EventEmitter<{ code: [string]; error: [Error] }>();
  const isPermitted = createFlag(true);
  const isActive = createFlag(false);
  const torchFlag = createFlag(false);
  let previewCount = 0;

  function Preview({ isTorchOn, onCode, onError }: CameraPreviewProps): ReactElement {
    useEffect(() => {
      emitter.on('code', onCode).on('error', onError);
      return () => void emitter.off('code', onCode).off('error', onError);
    }, [onCode, onError]);

    useEffect(() => {
      previewCount += 1;
      isActive.set(true);
      return () => {
        previewCount -= 1;
        isActive.set(previewCount > 0);
      };
    }, []);

    useEffect(() => {
      torchFlag.set(isTorchOn);
      return () => torchFlag.set(false);
    }, [isTorchOn]);

    return <LabelScene isLit={isTorchOn} />;
  }

  return {
    Preview,
    isPermitted,
    isActive,
    isTorchOn: torchFlag,
    hasPermission: () => Promise.resolve(isPermitted.get()),
    requestPermission: () => getPermissionResult(isPermitted),
    presentCode(code, frameCount = 1) {
      if (!isActive.get()) throw new Error(`presentCode("${code}") needs a mounted camera Preview.`);
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) emitter.emit('code', code);
    },
    emitError: (error) => void emitter.emit('error', error),
  };
}
