import type { TFunction } from 'i18next';

import type { DispatchField } from '../../domain/dispatches';
import { getItemLabel } from '../../domain/itemText';
import type { FieldError, FieldErrors } from '../../domain/validation';

type MovementsTranslator = TFunction<['movements', 'check', 'common']>;

export type DispatchErrorMessages = Partial<Record<DispatchField, string>>;

function describeError(t: MovementsTranslator, field: DispatchField, error: FieldError): string {
  switch (error.kind) {
    case 'tooLong':
      return t('errors.tooLong', { maxLength: error.maxLength });
    case 'tooMany':
      return t('errors.tooMany', { maxCount: error.maxCount });
    case 'pastDate':
      return t('errors.pastDate');
    case 'blockedItems': {
      const [item] = error.items;
      return t('errors.blockedItems', { count: error.items.length, item: item ? getItemLabel(item) : '' });
    }
    default:
      return t(field === 'entries' ? 'errors.itemsRequired' : 'errors.destinationRequired');
  }
}

export function describeDispatchErrors(
  t: MovementsTranslator,
  errors: FieldErrors<DispatchField>,
): DispatchErrorMessages {
  const describeField = (field: DispatchField): string | undefined =>
    errors[field] && describeError(t, field, errors[field]);
  return {
    destination: describeField('destination'),
    reason: describeField('reason'),
    expectedReturn: describeField('expectedReturn'),
    entries: describeField('entries'),
  };
}
