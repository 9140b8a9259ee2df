import type { Translation } from '../translation';

export const incidents: Translation['incidents'] = {};
