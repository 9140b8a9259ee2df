import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listDraftItems } from '../../domain/dispatchLists';
import type { Item } from '../../domain/records';
import { useScanCheck } from '../../scanner/check/useScanCheck';
import { FeedbackToast } from '../../scanner/input/FeedbackToast';
import { CameraSummary } from '../../scanner/input/CameraSummary';
import { ScannerLayout } from '../../scanner/input/ScannerLayout';
import { ItemPickerSheet } from '../../scanner/picker/ItemPickerSheet';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { FieldError } from '../../shared/components/FieldError';
import { Header } from '../../shared/components/Header';
import { IconButton } from '../../shared/components/IconButton';
import { LinkButton } from '../../shared/components/LinkButton';
import { Screen } from '../../shared/components/Screen';
import { SectionHeader } from '../../shared/components/SectionHeader';
import type { RootScreenProps } from '../../shared/routes';
import type { ScanTarget } from '../../shared/scanTypes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords } from '../../sync/hooks';
import { DispatchFields } from './DispatchFields';
import { hasDraftContent } from './draftDetails';
import { DraftItemList } from './DraftItemList';
import { useDispatchForm } from './useDispatchForm';
import { useScannerToggle } from './useScannerToggle';

const DRAFT_TARGET: ScanTarget = { kind: 'dispatchDraft' };

export function NewDispatchScreen({ navigation }: RootScreenProps<'NewDispatch'>): ReactElement {
  const { t } = useTranslation(['movements', 'common']);
  const goBack = (): void => navigation.goBack();
  const { scannerProps, checkByHand } = useScanCheck(DRAFT_TARGET);
  const { scanFeedback } = scannerProps;
  const formState = useDispatchForm(scanFeedback, goBack);
  const { form, errors } = formState;
  const items = useRecords((view) => listDraftItems(view, form.entries), [form.entries]);
  const scanner = useScannerToggle(scanFeedback);
  const [isPicking, setIsPicking] = useState(false);
  const emptyNote = (
    <Banner tone="info" icon="line-scan" title={t('form.emptyTitle')} message={t('form.emptyMessage')} />
  );

  function addPickedItem(item: Item): void {
    if (item.isCase)
      navigation.navigate('CaseView', { target: DRAFT_TARGET, caseId: item.id, method: 'manual' });
    else void checkByHand(item.id);
  }

  if (scanner.isOpen) {
    return (
      <ScannerLayout
        {...scannerProps}
        initialMode="camera"
        title={t('form.title')}
        header={<Header title={t('form.title')} onBack={scanner.close} />}
        summary={<CameraSummary text={t('common:itemCount', { count: items.length })} />}
        footer={<Button label={t('common:actions.done')} onPress={scanner.close} />}
      >
        <DraftItemList items={items} empty={emptyNote} />
      </ScannerLayout>
    );
  }

  const discardButton = hasDraftContent(form) && (
    <IconButton
      icon="trash-can-outline"
      variant="onBrand"
      accessibilityLabel={t('form.discard')}
      onPress={formState.discardDraft}
    />
  );
  const hasItems = items.length > 0;
  const footer = (
    <>
      <Button
        isFlexible
        variant={hasItems ? 'secondary' : 'primary'}
        label={t('form.scanItems')}
        onPress={scanner.open}
      />
      <Button
        isFlexible
        variant={hasItems ? 'primary' : 'secondary'}
        label={t('form.save')}
        onPress={formState.saveDispatch}
      />
    </>
  );
  const listHeader = (
    <>
      <DispatchFields formState={formState} />
      <SectionHeader
        title={t('form.items')}
        count={items.length}
        right={<LinkButton icon="magnify" label={t('form.addByName')} onPress={() => setIsPicking(true)} />}
      />
      <FieldError message={errors.entries} />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('form.title')} onBack={goBack} right={discardButton} />}
      banner={<SyncBanner />}
      footer={footer}
    >
      <DraftItemList items={items} header={listHeader} empty={emptyNote} />
      <FeedbackToast scanFeedback={scanFeedback} />
      <ItemPickerSheet
        isVisible={isPicking}
        title={t('form.addByName')}
        onPick={addPickedItem}
        onClose={() => setIsPicking(false)}
      />
    </Screen>
  );
}
