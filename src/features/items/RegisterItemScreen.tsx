import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { FormField } from '../../shared/components/FormField';
import { Header } from '../../shared/components/Header';
import { RowGroup } from '../../shared/components/RowGroup';
import { Screen } from '../../shared/components/Screen';
import { SwitchRow } from '../../shared/components/SwitchRow';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import type { RootScreenProps } from '../../shared/routes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { CategorySuggestions } from './CategorySuggestions';
import { CodeCard } from './CodeCard';
import { useRegistrationForm } from './useRegistrationForm';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function RegisterItemScreen({ route, navigation }: RootScreenProps<'RegisterItem'>): ReactElement {
  const { read } = route.params;
  const { t } = useTranslation(['items', 'common']);
  const { form, getFieldError, saveItem } = useRegistrationForm(read);
  const { control } = form;
  const [category, isCase] = useWatch({ control, name: ['category', 'isCase'] });
  const allowLeave = useDiscardGuard(form.formState.isDirty);

  async function saveAndLeave(): Promise<void> {
    if (!(await saveItem())) return;
    allowLeave();
    navigation.goBack();
  }

  async function saveAndAddAnother(): Promise<void> {
    if (!(await saveItem())) return;
    const values = form.getValues();
    form.reset({ ...values, label: { ...values.label, code: '' } });
  }

  const footer = (
    <>
      {!read && (
        <Button isFlexible variant="secondary" label={t('register.saveAndAdd')} onPress={saveAndAddAnother} />
      )}
      <Button isFlexible label={t('common:actions.save')} onPress={saveAndLeave} />
    </>
  );

  return (
    <Screen
      header={<Header title={t('register.title')} onBack={() => navigation.goBack()} />}
      banner={<SyncBanner />}
      footer={footer}
    >
      <Card>
        <FormField
          control={control}
          name="name"
          rules={{ validate: () => getFieldError('name') }}
          label={t('register.name')}
          placeholder={t('register.namePlaceholder')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('category')}
        />
        <FormField
          control={control}
          name="category"
          rules={{ validate: () => getFieldError('category') }}
          label={t('register.category')}
          placeholder={t('register.categoryPlaceholder')}
        />
        <CategorySuggestions
          typedText={category}
          onSelect={(value) => form.setValue('category', value, USER_EDIT)}
        />
      </Card>
      <FormProvider {...form}>
        <CodeCard />
      </FormProvider>
      <RowGroup>
        <SwitchRow
          title={t('register.isCase')}
          subtitle={t('register.isCaseHint')}
          isOn={isCase}
          onChange={(value) => form.setValue('isCase', value, USER_EDIT)}
        />
      </RowGroup>
    </Screen>
  );
}
