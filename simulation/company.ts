import type { CompanySpec } from '../e2e/support/testServer';

/** Few items and codes, so that phones often act on the same one. */
export const ITEM_CODES = Array.from({ length: 14 }, (_, index) => `ITEM-${String(index).padStart(2, '0')}`);
export const NEW_CODES = ['NEW-1', 'NEW-2', 'NEW-3', 'NEW-4'];
export const EVENT_REFERENCES = ['concert', 'fair', 'gala'];

const CASE_CONTENT_COUNT = 3;

export const COMPANY_SPEC: CompanySpec = {
  users: [
    { key: 'Ana', role: 'lead', hasPassword: false },
    { key: 'Jo', role: 'warehouse', hasPassword: false },
    { key: 'Tom', role: 'crew', hasPassword: false },
  ],
  // The first item is a case. The others are two models, so that swaps are possible.
  items: ITEM_CODES.map((code, index) => ({
    key: code,
    name: index === 0 ? 'Case' : `Model ${index % 2}`,
    qrCode: code,
    caseKey: index >= 1 && index <= CASE_CONTENT_COUNT ? ITEM_CODES[0] : undefined,
  })),
  events: EVENT_REFERENCES.map((key, index) => ({
    key,
    lines: ITEM_CODES.slice(index * 3, index * 3 + 7).map((itemKey) => ({ itemKey })),
  })),
};
