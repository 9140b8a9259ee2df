import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PunchPair } from '../../domain/hours';
import type { Punch } from '../../domain/records';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { SectionHeader } from '../../shared/components/SectionHeader';
import { Text } from '../../shared/components/Text';
import { useFormat } from '../../shared/i18n/useFormat';
import { joinParts } from '../../shared/utils/joinText';
import { useRecords } from '../../sync/hooks';
import { PUNCH_APPEARANCES } from './punchAppearances';

export function TodayPunches({ pairs, nowMs }: { pairs: PunchPair[]; nowMs: number }): ReactElement {
  const { t } = useTranslation('timeClock');
  const punches = pairs
    .flatMap(({ punchIn, punchOut }) => (punchOut ? [punchIn, punchOut] : [punchIn]))
    .reverse();
  return (
    <>
      <SectionHeader title={t('punches.title')} />
      <RowGroup>
        {punches.map((punch) => (
          <PunchRow key={punch.id} punch={punch} nowMs={nowMs} />
        ))}
        {punches.length === 0 && (
          <ListRow
            left={<IconTile icon="clock-outline" />}
            title={t('punches.emptyTitle')}
            subtitle={t('punches.emptyMessage')}
          />
        )}
      </RowGroup>
    </>
  );
}

function PunchRow({ punch, nowMs }: { punch: Punch; nowMs: number }): ReactElement {
  const { t } = useTranslation('timeClock');
  const { formatTime, formatWeekday } = useFormat();
  const { eventId, at } = punch;
  const event = useRecords((view) => (eventId === null ? undefined : view.getEvent(eventId)), [eventId]);
  const locationNote = t(punch.lat === null ? 'punches.noLocation' : 'punches.locationSaved');
  const notes = [punch.isEnteredLater ? t('punches.enteredLater') : locationNote, event?.name];

  return (
    <ListRow
      testID="punch-row"
      left={<IconTile {...PUNCH_APPEARANCES[punch.type]} />}
      title={t(`punches.type.${punch.type}`)}
      subtitle={joinParts(notes)}
      right={
        <Text variant="rowTitle" isTabular>
          {isSameDay(at, nowMs) ? formatTime(at) : `${formatWeekday(at)} ${formatTime(at)}`}
        </Text>
      }
    />
  );
}
