import { createCheckScenario, createEventTarget } from '../../dev/testing/checkScenario';
import { createMovement } from '../../dev/testing/factories';
import { getJobName } from './jobs';
import { listRecentReturns, listReturnJobs, RECENT_RETURN_AGE_MS } from './recentReturns';
import type { UndoEntry } from './records';
import { planUndo } from './undo';

const NOW_MS = Date.parse('2027-03-13T09:05:00.000Z');

function createScenario() {
  const scenario = createCheckScenario(
    [
      { id: 'mixer', stage: 'loaded', otherStage: 'pending' },
      { id: 'spot', status: 'out' },
    ],
    { movements: [createMovement({ itemIds: ['spot'] })] },
  );
  return {
    ...scenario,
    returnItem: (itemId: string) => scenario.scanItem({ kind: 'anyReturn' }, itemId).undoEntries,
    listReturns: (entries: UndoEntry[], nowMs = NOW_MS) =>
      listRecentReturns(scenario.view, 'user-1', entries, nowMs),
  };
}

it('names the job of each return, newest first', () => {
  const { view, returnItem, listReturns } = createScenario();
  const returns = listReturns([...returnItem('mixer'), ...returnItem('spot')].reverse());
  expect(returns.map((entry) => listReturnJobs(view, entry).map(getJobName))).toEqual([
    ['Studio B'],
    ['Harbour Jazz Night'],
  ]);
});

it('omits the return that is part of a venue-to-venue move', () => {
  const { scanItem, listReturns } = createScenario();
  const { undoEntries } = scanItem({ ...createEventTarget('load'), eventId: 'event-2' }, 'mixer');
  expect(listReturns(undoEntries)).toEqual([]);
});

it('omits a return from an earlier shift', () => {
  const { returnItem, listReturns } = createScenario();
  expect(listReturns(returnItem('mixer'), NOW_MS + RECENT_RETURN_AGE_MS)).toEqual([]);
});

it('keeps only the second return of an item that was undone and returned again', () => {
  const { returnItem, runAction, listReturns } = createScenario();
  const firstEntries = returnItem('spot');
  runAction((context) => planUndo(context, firstEntries));
  const secondEntries = returnItem('spot');
  expect(listReturns([...secondEntries, ...firstEntries])).toEqual(secondEntries);
});
