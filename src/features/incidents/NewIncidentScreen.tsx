import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { MIN_DESCRIPTION_LENGTH } from '../../domain/incidents';
import type { IncidentCategory } from '../../domain/records';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { Header } from '../../shared/components/Header';
import { Screen } from '../../shared/components/Screen';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { Text } from '../../shared/components/Text';
import { TextField } from '../../shared/components/TextField';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import { useToast } from '../../shared/hooks/useToast';
import type { RootScreenProps } from '../../shared/routes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords } from '../../sync/hooks';
import { CATEGORIES } from './categories';
import { hasChanges } from './drafts';
import { ItemField } from './ItemField';
import { PhotoField } from './PhotoField';
import { useIncidentDraft } from './useIncidentDraft';
import { useIncidentForm } from './useIncidentForm';

export function NewIncidentScreen({ route, navigation }: RootScreenProps<'NewIncident'>): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const showToast = useToast();
  const showSaveError = useSaveErrorToast();
  const editor = useIncidentDraft(route.params);
  const { draft, updateDraft } = editor;
  const { itemError, descriptionError, saveIncident } = useIncidentForm(draft);
  const event = useRecords((view) => draft.eventId && view.getEvent(draft.eventId), [draft.eventId]);
  const [isRestored] = useState(hasChanges(draft));
  const descriptionRef = useRef<TextInput>(null);
  const allowLeave = useDiscardGuard(
    hasChanges(draft),
    () => void editor.discardDraft().catch(showSaveError),
  );

  function changeCategory(category: IncidentCategory): void {
    void updateDraft({ category, sendToMaintenance: draft.sendToMaintenance && category !== 'loss' });
  }

  async function saveAndLeave(): Promise<void> {
    const result = await saveIncident();
    if (!result) return;
    if (result.kind === 'saved') {
      showToast({
        title: t('form.saved'),
        detail: draft.sendToMaintenance ? t('detail.sentToMaintenance') : undefined,
      });
      allowLeave();
      navigation.goBack();
    } else if (result.errors.description) {
      descriptionRef.current?.focus();
    } else if (itemError) {
      // The item field can be scrolled out of view, and it takes no focus.
      showToast({ tone: 'danger', title: itemError });
    }
  }

  return (
    <Screen
      header={
        <Header title={t('report')} onBack={() => navigation.goBack()}>
          {event && (
            <Text variant="rowTitle" color="onBrand" isCentered numberOfLines={1}>
              {event.name}
            </Text>
          )}
        </Header>
      }
      banner={<SyncBanner />}
      footer={
        <Button isFlexible label={t('form.save')} isDisabled={draft.isPickerOpen} onPress={saveAndLeave} />
      }
    >
      {isRestored && <Banner tone="info" icon="history" title={t('form.restored')} />}
      <ItemField editor={editor} error={itemError} />
      <Card>
        <Text variant="label" color="textSecondary">
          {t('form.category')}
        </Text>
        <SegmentedControl
          accessibilityLabel={t('form.category')}
          options={CATEGORIES.map((value) => ({ value, label: t(`common:incidentCategory.${value}`) }))}
          value={draft.category}
          onChange={changeCategory}
        />
        <TextField
          ref={descriptionRef}
          multiline
          label={t('form.description')}
          placeholder={t('form.descriptionPlaceholder')}
          hint={t('form.descriptionHint', { minLength: MIN_DESCRIPTION_LENGTH })}
          error={descriptionError}
          value={draft.description}
          onChangeText={(description) => void updateDraft({ description })}
        />
      </Card>
      <PhotoField editor={editor} />
    </Screen>
  );
}
