import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Card } from '../../shared/components/Card';
import { FieldError } from '../../shared/components/FieldError';
import { SectionHeader } from '../../shared/components/SectionHeader';
import { Text } from '../../shared/components/Text';
import { TextField } from '../../shared/components/TextField';
import { WeekStrip } from '../../shared/components/WeekStrip';
import { useFormat } from '../../shared/i18n/useFormat';
import type { DispatchFormState } from './useDispatchForm';

export function DispatchFields({ formState }: { formState: DispatchFormState }): ReactElement {
  const { form, today, errors, updateDetails } = formState;
  const { t } = useTranslation('movements');
  const { formatDate } = useFormat();
  const reasonRef = useRef<TextInput>(null);

  return (
    <>
      <Card>
        <TextField
          label={t('form.destination')}
          placeholder={t('form.destinationPlaceholder')}
          value={form.destination}
          onChangeText={(destination) => updateDetails({ destination })}
          error={errors.destination}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => reasonRef.current?.focus()}
        />
        <TextField
          ref={reasonRef}
          label={t('form.reason')}
          placeholder={t('form.reasonPlaceholder')}
          hint={t('form.reasonHint')}
          value={form.reason}
          onChangeText={(reason) => updateDetails({ reason })}
          error={errors.reason}
        />
      </Card>
      <SectionHeader
        title={t('form.expectedReturn')}
        right={
          <Text variant="rowTitle" color="primary">
            {formatDate(form.expectedReturn)}
          </Text>
        }
      />
      <WeekStrip
        selectedDate={form.expectedReturn}
        today={today}
        minDate={today}
        onSelect={(expectedReturn) => updateDetails({ expectedReturn })}
      />
      <FieldError message={errors.expectedReturn} />
    </>
  );
}
