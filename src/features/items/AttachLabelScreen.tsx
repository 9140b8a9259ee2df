import type { ReactElement } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CODE_FIELDS } from '../../domain/codes';
import { planAttachCode, type CodeForm } from '../../domain/registration';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { FieldError } from '../../shared/components/FieldError';
import { Header } from '../../shared/components/Header';
import { Screen } from '../../shared/components/Screen';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import { useToast } from '../../shared/hooks/useToast';
import type { RootScreenProps } from '../../shared/routes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { CodeCard } from './CodeCard';
import { toCodeForm } from './codeTypes';
import { ItemChoice } from './ItemChoice';

export function AttachLabelScreen({ route, navigation }: RootScreenProps<'AttachLabel'>): ReactElement {
  const { itemId = '', read } = route.params;
  const { t } = useTranslation(['items', 'common']);
  const session = useSession();
  const showToast = useToast();
  const showSaveError = useSaveErrorToast();
  const form = useForm<{ itemId: string; label: CodeForm }>({
    mode: 'onChange',
    defaultValues: { itemId, label: toCodeForm(read) },
  });
  const { control } = form;
  const { field, fieldState } = useController({
    control,
    name: 'itemId',
    rules: { validate: (id) => session.view.getItem(id) !== undefined || t('errors.required.itemId') },
  });
  const label = useWatch({ control, name: 'label' });
  const item = useRecords((view) => view.getItem(field.value), [field.value]);
  const replacedCode = item?.[CODE_FIELDS[label.codeType]];
  const allowLeave = useDiscardGuard(form.formState.isDirty);

  async function attachLabel(): Promise<void> {
    const result = await session
      .runAction((context) => planAttachCode(context, field.value, label))
      .catch(showSaveError);
    if (!result) return;
    if (result.kind === 'invalid') {
      await form.trigger();
      return;
    }
    // With a read, the scanning screen reports the result itself.
    if (!read) showToast({ title: t('attach.saved'), detail: item?.name });
    allowLeave();
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={t('attach.title')} onBack={() => navigation.goBack()} />}
      banner={<SyncBanner />}
      footer={
        <Button
          isFlexible
          label={t(replacedCode ? 'attach.replace' : 'attach.attach')}
          onPress={attachLabel}
        />
      }
    >
      <ItemChoice item={item} onPick={({ id }) => field.onChange(id)} />
      <FieldError message={fieldState.error?.message} />
      <FormProvider {...form}>
        <CodeCard />
      </FormProvider>
      {replacedCode ? (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          title={t('attach.replacesTitle', { code: replacedCode })}
          message={t('attach.replacesMessage')}
        />
      ) : null}
    </Screen>
  );
}
