import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getItemLabel } from '../../domain/itemText';
import { planRegisterItem, validateItemForm, type CodeForm, type ItemForm } from '../../domain/registration';
import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import { useToast } from '../../shared/hooks/useToast';
import type { CodeRead } from '../../shared/scanTypes';
import { useSession } from '../../sync/SessionContext';
import { toCodeForm } from './codeTypes';
import { describeFieldError } from './describeFieldError';

interface RegistrationValues {
  name: string;
  category: string;
  isCase: boolean;
  label: CodeForm;
}

interface RegistrationForm {
  form: UseFormReturn<RegistrationValues>;
  getFieldError: (field: 'name' | 'category') => string | undefined;
  /** Resolves to whether the item was saved. Otherwise the reason is on screen. */
  saveItem: () => Promise<boolean>;
}

function toItemForm({ label, ...fields }: RegistrationValues): ItemForm {
  return { ...fields, ...label };
}

export function useRegistrationForm(read: CodeRead | undefined): RegistrationForm {
  const { t } = useTranslation(['items', 'common']);
  const session = useSession();
  const showToast = useToast();
  const showSaveError = useSaveErrorToast();
  const form = useForm<RegistrationValues>({
    mode: 'onChange',
    defaultValues: { name: '', category: '', isCase: false, label: toCodeForm(read) },
  });

  async function saveItem(): Promise<boolean> {
    const itemForm = toItemForm(form.getValues());
    const result = await session
      .runAction((context) => planRegisterItem(context, itemForm))
      .catch(showSaveError);
    if (!result) return false;
    if (result.kind === 'invalid') {
      await form.trigger(undefined, { shouldFocus: true });
      return false;
    }
    const item = session.view.getItem(result.id);
    // With a read, the scanning screen reports the result itself.
    if (!read) showToast({ title: t('register.saved'), detail: item && getItemLabel(item) });
    return true;
  }

  return {
    form,
    getFieldError: (field) =>
      describeFieldError(t, field, validateItemForm(session.view, toItemForm(form.getValues()))[field]),
    saveItem,
  };
}
