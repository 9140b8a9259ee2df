import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemSubtitle } from '../../domain/itemText';
import { findOpenJobs, getJobName } from '../../domain/jobs';
import type { Item } from '../../domain/records';
import { ReaderRequiredState } from '../../rfid/components/ReaderRequiredState';
import { ReaderStatusCard } from '../../rfid/components/ReaderStatusCard';
import { ReaderWarning } from '../../rfid/components/ReaderWarning';
import { useIsReaderConnected } from '../../rfid/ReaderContext';
import { ItemPickerSheet } from '../../scanner/picker/ItemPickerSheet';
import { EmptyState } from '../../shared/components/EmptyState';
import { Header } from '../../shared/components/Header';
import { IconButton } from '../../shared/components/IconButton';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RemovedState } from '../../shared/components/RemovedState';
import { RowGroup } from '../../shared/components/RowGroup';
import { Screen } from '../../shared/components/Screen';
import { usePreferences } from '../../shared/preferences/usePreferences';
import { useRecords } from '../../sync/hooks';
import { RadarCard } from './RadarCard';

interface ItemRadarProps {
  itemId: string;
  onPick: (item: Item) => void;
  onBack: () => void;
}

export function ItemRadar({ itemId, onPick, onBack }: ItemRadarProps): ReactElement {
  const { t } = useTranslation(['locate', 'common']);
  const navigation = useNavigation();
  const isConnected = useIsReaderConnected();
  const [isMuted, setIsMuted] = useState(!usePreferences().preferences.isSoundOn);
  const [isPicking, setIsPicking] = useState(false);
  const item = useRecords((view) => view.getItem(itemId), [itemId]);
  const job = useRecords((view) => item && findOpenJobs(view, item.id)[0], [item]);
  const openPicker = (): void => setIsPicking(true);

  function renderRadar(epc: string | null): ReactElement {
    if (!epc) {
      const action = { label: t('noTag.action'), onPress: openPicker };
      return (
        <EmptyState
          icon="tag-off-outline"
          tone="warning"
          title={t('noTag.title')}
          message={t('noTag.message')}
          action={action}
        />
      );
    }
    if (!isConnected) return <ReaderRequiredState />;
    return (
      <>
        <ReaderWarning />
        <RadarCard epc={epc} isMuted={isMuted} isPaused={isPicking} />
        <ReaderStatusCard onPress={() => navigation.navigate('ReaderPairing')} />
      </>
    );
  }

  const muteButton = Boolean(item?.rfidEpc) && isConnected && (
    <IconButton
      icon={isMuted ? 'volume-off' : 'volume-high'}
      variant="onBrand"
      accessibilityLabel={t(isMuted ? 'unmute' : 'mute')}
      onPress={() => setIsMuted(!isMuted)}
    />
  );
  return (
    <Screen header={<Header title={t('title')} onBack={onBack} right={muteButton} />}>
      {item ? (
        <>
          <RowGroup>
            <ListRow
              title={item.name}
              subtitle={getItemSubtitle(
                item,
                job ? t('outOnJob', { job: getJobName(job) }) : t(`common:itemStatus.${item.status}`),
              )}
              left={<ItemIconTile item={item} />}
              action={{ label: t('common:actions.change'), onPress: openPicker }}
            />
          </RowGroup>
          {renderRadar(item.rfidEpc)}
        </>
      ) : (
        <RemovedState onBack={onBack} />
      )}
      <ItemPickerSheet
        isVisible={isPicking}
        title={t('title')}
        onPick={onPick}
        onClose={() => setIsPicking(false)}
      />
    </Screen>
  );
}
