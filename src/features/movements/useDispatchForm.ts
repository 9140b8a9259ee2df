import { addDays } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { planSaveDispatch, validateDispatchForm, type DispatchForm } from '../../domain/dispatches';
import { findOpenJobs, getJobName } from '../../domain/jobs';
import { DISPATCH_DRAFT } from '../../scanner/check/dispatchDraft';
import type { ScanFeedbackState } from '../../scanner/input/useScanFeedback';
import { useDialog } from '../../shared/hooks/useDialog';
import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import { useToast } from '../../shared/hooks/useToast';
import { toDateKey } from '../../shared/utils/dates';
import { joinLines } from '../../shared/utils/joinText';
import { useRecords, useStoredValue } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { useServerNow } from '../../sync/useServerNow';
import { describeDispatchErrors, type DispatchErrorMessages } from './describeDispatchErrors';
import { createDraftResetWrites, DRAFT_DETAILS, type DraftDetails } from './draftDetails';

export interface DispatchFormState {
  form: DispatchForm & { expectedReturn: string };
  today: string;
  /** Empty until a save is refused. */
  errors: DispatchErrorMessages;
  updateDetails: (changes: Partial<DraftDetails>) => void;
  saveDispatch: () => Promise<void>;
  discardDraft: () => Promise<void>;
}

/** The stored draft is the form's state, so every keystroke and scan survives a crash. */
export function useDispatchForm(
  { showFeedback, clearFeedback }: ScanFeedbackState,
  onFinished: () => void,
): DispatchFormState {
  const { t } = useTranslation(['movements', 'check', 'common']);
  const session = useSession();
  const { confirm } = useDialog();
  const showToast = useToast();
  const showSaveError = useSaveErrorToast();
  const nowMs = useServerNow();
  const [details, setDetails] = useStoredValue(DRAFT_DETAILS);
  const [entries] = useStoredValue(DISPATCH_DRAFT);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const expectedReturn = details.expectedReturn ?? toDateKey(addDays(nowMs, 1));
  const form = { ...details, expectedReturn, entries };
  const errors = useRecords(
    (view) => describeDispatchErrors(t, areErrorsShown ? validateDispatchForm(view, form, nowMs) : {}),
    [t, areErrorsShown, details, entries, nowMs],
  );

  function updateDetails(changes: Partial<DraftDetails>): void {
    // From the first edit on, the errors beside the fields replace the refusal's summary.
    clearFeedback();
    void setDetails({ ...details, ...changes }).catch(showSaveError);
  }

  async function saveDispatch(): Promise<void> {
    const previousJobs = entries.flatMap(({ itemId }) => findOpenJobs(session.view, itemId));
    const result = await session
      .runAction(
        // A read that is still being committed belongs to this dispatch too.
        (context) => planSaveDispatch(context, { ...form, entries: session.values.get(DISPATCH_DRAFT) }),
        ({ kind }) => (kind === 'saved' ? createDraftResetWrites() : []),
      )
      .catch(showSaveError);
    if (!result) return;

    setAreErrorsShown(result.kind === 'invalid');
    if (result.kind === 'invalid') {
      // The field with the error may be scrolled out of view.
      const detail = joinLines(Object.values(describeDispatchErrors(t, result.errors)));
      showFeedback({ cue: 'refusal', title: t('form.notSaved'), detail });
      return;
    }
    const jobNames = Array.from(new Set(previousJobs.map(getJobName)));
    showToast({
      title: t('form.saved'),
      detail: joinLines(jobNames.map((job) => t('check:movedFrom', { job }))),
    });
    onFinished();
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('common:discardGuard.keepEditing'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    setAreErrorsShown(false);
    await session
      .runAction(() => ({ records: null, result: undefined }), createDraftResetWrites)
      .then(onFinished, showSaveError);
  }

  return {
    form,
    today: toDateKey(nowMs),
    errors,
    updateDetails,
    saveDispatch,
    discardDraft,
  };
}
