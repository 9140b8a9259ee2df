import type { en } from './en';

type WithAnyText<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : WithAnyText<Texts[Key]>;
};

/** The keys of the English texts. A missing or an extra key in another language is a type error. */
export type Translation = WithAnyText<typeof en>;

export interface TextTree {
  [key: string]: string | TextTree;
}

/**
 * Copies each `_other` text to `_many` and `_zero`. Spanish and Portuguese select `many` for whole millions,
 * and Portuguese selects `one` for 0, where Brazilian usage is the plural.
 */
export function addPluralForms(texts: TextTree): TextTree {
  const result: TextTree = {};
  for (const [key, value] of Object.entries(texts)) {
    result[key] = typeof value === 'string' ? value : addPluralForms(value);
    if (!key.endsWith('_other')) continue;
    result[key.replace(/_other$/, '_many')] = value;
    result[key.replace(/_other$/, '_zero')] = value;
  }
  return result;
}
