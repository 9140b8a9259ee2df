import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getDuePunchType,
  isFutureTime,
  listPunchPairs,
  planPunch,
  type PunchType,
} from '../../domain/punches';
import { useDialog } from '../../shared/hooks/useDialog';
import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import { useServices } from '../../shared/services/ServicesContext';
import { useSession } from '../../sync/SessionContext';
import { findCoordinates } from './findCoordinates';

/** A punch swaps the two buttons, so the second tap of a double tap would otherwise end the shift. */
const COOLDOWN_MS = 800;

export type PunchPhase = 'idle' | 'saving' | 'cooldown';

export function usePunch(): { phase: PunchPhase; submitPunch: (type: PunchType) => Promise<void> } {
  const { t } = useTranslation('timeClock');
  const { location, appState, cues } = useServices();
  const session = useSession();
  const { alert } = useDialog();
  const showSaveError = useSaveErrorToast();
  const [phase, setPhase] = useState<PunchPhase>('idle');

  useEffect(() => {
    if (phase !== 'cooldown') return undefined;
    const timer = setTimeout(() => setPhase('idle'), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  function showNotDue(type: PunchType): Promise<void> {
    return alert({
      title: t(`notDue.${type}.title`),
      message: t(`notDue.${type}.message`),
      icon: 'clock-alert-outline',
    });
  }

  async function submitPunch(type: PunchType): Promise<void> {
    const timeMs = session.getNowMs();
    const { lastSyncAtMs } = session.status.getState();
    // The clock was set back since that sync. Unlike a future punch, the timesheet could not flag this one.
    if (lastSyncAtMs !== null && isFutureTime(lastSyncAtMs, timeMs)) {
      return alert({ title: t('wrongClock.title'), message: t('wrongClock.message'), tone: 'danger' });
    }
    if (type !== getDuePunchType(listPunchPairs(session.view, timeMs))) return showNotDue(type);

    setPhase('saving');
    const coordinates = await findCoordinates(location, appState);
    const result = await session
      .runAction((context) => planPunch(context, { type, timeMs, coordinates }))
      .catch(showSaveError);
    setPhase('cooldown');
    if (result?.kind === 'saved') cues.playHaptic('success');
    // A punch from another phone can arrive during the wait for coordinates.
    if (result?.kind === 'notDue') await showNotDue(type);
  }

  return { phase, submitPunch };
}
