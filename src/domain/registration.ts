import type { ActionContext, ActionPlan } from './action';
import { toTimestamp } from './action';
import { cleanText } from './cleanText';
import { CODE_FIELDS, normalizeCode } from './codes';
import type { CodeType, ItemInput } from './records';
import type { RecordView } from './recordView';
import type { FieldError, FieldErrors, SaveResult } from './validation';
import {
  hasErrors,
  MAX_CATEGORY_LENGTH,
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
  refuseInput,
  validateText,
} from './validation';

export interface CodeForm {
  code: string;
  codeType: CodeType;
}

export interface ItemForm extends CodeForm {
  name: string;
  category: string;
  isCase: boolean;
}

export type ItemField = 'name' | 'category' | 'code';

const HEXADECIMAL = /^[0-9A-F]+$/;

export function validateCode(view: RecordView, form: CodeForm): FieldError | undefined {
  const code = normalizeCode(form.codeType, form.code);
  const lengthError = validateText(code, 1, MAX_CODE_LENGTH);
  if (lengthError) return lengthError;
  if (form.codeType !== 'qr' && !HEXADECIMAL.test(code)) return { kind: 'notHexadecimal' };
  const item = view.getItemByCode(code);
  return item && { kind: 'codeInUse', item };
}

export function validateItemForm(view: RecordView, form: ItemForm): FieldErrors<ItemField> {
  return {
    name: validateText(form.name, 1, MAX_NAME_LENGTH),
    category: validateText(form.category, 1, MAX_CATEGORY_LENGTH),
    code: validateCode(view, form),
  };
}

export function planRegisterItem(context: ActionContext, form: ItemForm): ActionPlan<SaveResult<ItemField>> {
  const errors = validateItemForm(context.view, form);
  if (hasErrors(errors)) return refuseInput(errors);

  const item: ItemInput = {
    id: context.createId(),
    name: cleanText(form.name),
    category: cleanText(form.category),
    isCase: form.isCase,
    [CODE_FIELDS[form.codeType]]: normalizeCode(form.codeType, form.code),
  };
  return { records: { items: [item] }, result: { kind: 'saved', id: item.id } };
}

/** Replaces the item's code of that type, if it has one. The saved id is the item's. */
export function planAttachCode(
  context: ActionContext,
  itemId: string,
  form: CodeForm,
): ActionPlan<SaveResult<'itemId' | 'code'>> {
  const item = context.view.getItem(itemId);
  if (!item) return refuseInput({ itemId: { kind: 'required' } });
  const codeError = validateCode(context.view, form);
  if (codeError) return refuseInput({ code: codeError });

  const assignment = {
    id: context.createId(),
    itemId: item.id,
    codeType: form.codeType,
    code: normalizeCode(form.codeType, form.code),
    at: toTimestamp(context.nowMs),
  };
  return { records: { codeAssignments: [assignment] }, result: { kind: 'saved', id: item.id } };
}
