import type { Translation } from '../translation';

export const maintenance: Translation['maintenance'] = {};
