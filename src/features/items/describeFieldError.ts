import type { TFunction } from 'i18next';

import { getItemLabel } from '../../domain/itemText';
import type { ItemField } from '../../domain/registration';
import type { FieldError } from '../../domain/validation';

export type ItemsTranslator = TFunction<['items', 'common']>;

export function describeFieldError(
  t: ItemsTranslator,
  field: ItemField,
  error: FieldError | undefined,
): string | undefined {
  switch (error?.kind) {
    case undefined:
      return undefined;
    case 'tooLong':
      return t('errors.tooLong', { maxLength: error.maxLength });
    case 'notHexadecimal':
      return t('errors.notHexadecimal');
    case 'codeInUse':
      return t('errors.codeInUse', { item: getItemLabel(error.item) });
    default:
      return t(`errors.required.${field}`);
  }
}
