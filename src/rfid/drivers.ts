import { cs108Driver } from './cs108/cs108Reader';
import type { ReaderDriver } from './rfidReader';

/** Every supported reader model. */
export const READER_DRIVERS: ReaderDriver[] = [cs108Driver];

export function findDriver(serviceUuids: string[]): ReaderDriver | undefined {
  return READER_DRIVERS.find((driver) => serviceUuids.includes(driver.serviceUuid));
}
