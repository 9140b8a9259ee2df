import type { ActionPlan } from './action';
import { cleanText } from './cleanText';
import type { Item } from './records';

/** The server's limits, in Unicode code points. */
export const MAX_NAME_LENGTH = 200;
export const MAX_CATEGORY_LENGTH = 100;
export const MAX_CODE_LENGTH = 512;

export type FieldError =
  | { kind: 'required' }
  | { kind: 'tooShort'; minLength: number }
  | { kind: 'tooLong'; maxLength: number }
  | { kind: 'tooMany'; maxCount: number }
  | { kind: 'notHexadecimal' }
  | { kind: 'codeInUse'; item: Item }
  | { kind: 'pastDate' }
  | { kind: 'blockedItems'; items: Item[] };

export type FieldErrors<Field extends string> = Partial<Record<Field, FieldError>>;

/** `id` identifies the record that was saved. */
export type SaveResult<Field extends string> =
  { kind: 'saved'; id: string } | { kind: 'invalid'; errors: FieldErrors<Field> };

export function hasErrors(errors: FieldErrors<string>): boolean {
  return Object.values(errors).some((error) => error !== undefined);
}

export function refuseInput<Field extends string>(errors: FieldErrors<Field>): ActionPlan<SaveResult<Field>> {
  return { records: null, result: { kind: 'invalid', errors } };
}

/** Measures `text` as `cleanText` returns it. */
export function validateText(text: string, minLength: number, maxLength: number): FieldError | undefined {
  const { length } = Array.from(cleanText(text));
  if (length > maxLength) return { kind: 'tooLong', maxLength };
  if (length >= minLength) return undefined;
  return length === 0 ? { kind: 'required' } : { kind: 'tooShort', minLength };
}
