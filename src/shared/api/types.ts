import type { components } from './schema';

type Schemas = components['schemas'];

export type User = Schemas['User'];
export type SessionResponse = Schemas['SessionResponse'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type PasswordChange = Schemas['PasswordChangeRequest'];
export type PhotoResponse = Schemas['PhotoResponse'];
export type PullResponse = Schemas['PullResponse'];
export type PushRequest = Schemas['PushRequest'];
export type PushResponse = Schemas['PushResponse'];
export type RecordResult = Schemas['RecordResult'];
export type RejectionReason = Schemas['RejectionReason'];
export type HistoryPage = Schemas['HistoryPage'];
export type HistoryEntry = Schemas['HistoryEntry'];
