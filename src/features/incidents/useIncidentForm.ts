import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_DESCRIPTION_LENGTH, planReportIncident, validateIncidentForm } from '../../domain/incidents';
import type { IncidentField } from '../../domain/incidents';
import type { SaveResult } from '../../domain/validation';
import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import { createValueWrite } from '../../store/storedValues';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { defineDraft, type IncidentDraft } from './drafts';

interface IncidentFormState {
  itemError: string | undefined;
  descriptionError: string | undefined;
  /** Clears the stored draft in the same write. Resolves to nothing after showing that the write failed. */
  saveIncident: () => Promise<SaveResult<IncidentField> | void>;
}

export function useIncidentForm(draft: IncidentDraft): IncidentFormState {
  const { t } = useTranslation('incidents');
  const session = useSession();
  const showSaveError = useSaveErrorToast();
  const [wasRefused, setWasRefused] = useState(false);
  const errors = useRecords((view) => validateIncidentForm(view, draft), [draft]);

  function getDescriptionError(): string | undefined {
    if (errors.description?.kind === 'tooLong') {
      return t('errors.descriptionTooLong', { maxLength: errors.description.maxLength });
    }
    // Every description is too short at first, so this error waits for an attempt to save.
    return errors.description && wasRefused
      ? t('errors.descriptionTooShort', { minLength: MIN_DESCRIPTION_LENGTH })
      : undefined;
  }

  async function saveIncident(): Promise<SaveResult<IncidentField> | void> {
    const result = await session
      .runAction(
        (context) => planReportIncident(context, draft),
        ({ kind }) => (kind === 'saved' ? [createValueWrite(defineDraft(draft.origin), null)] : []),
      )
      .catch(showSaveError);
    setWasRefused(result?.kind === 'invalid');
    return result;
  }

  return {
    itemError: errors.itemId && t('errors.itemRequired'),
    descriptionError: getDescriptionError(),
    saveIncident,
  };
}
