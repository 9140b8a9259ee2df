import { createTags } from '../../dev/simulatedReader/tags';
import type { PullEndReason } from './radio';
import type { TagRead } from './rfidReader';
import { createTagCollector, MAX_SWEEP_TAG_COUNT } from './tagCollector';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function sweepTags(reads: TagRead[], collector = createTagCollector(), reason: PullEndReason = 'finished') {
  const finishPull = jest.fn();
  const pull = collector.startPull(finishPull);
  reads.forEach((read) => pull.onTag(read));
  pull.onEnd(reason);
  return { collector, finishPull, state: collector.store.getState() };
}

it('adds a second pull to the first and counts each EPC once', () => {
  const { collector } = sweepTags([...createTags(3), ...createTags(3)]);
  expect(sweepTags(createTags(5), collector).state).toMatchObject({ phase: 'preview', tagCount: 5 });
});

it('keeps the tags of an interrupted pull', () => {
  const { state } = sweepTags(createTags(3), createTagCollector(), 'interrupted');
  expect(state).toMatchObject({ phase: 'preview', epcs: createTags(3).map(({ epc }) => epc) });
});

it('shows no preview for a pull without tags', () => {
  expect(sweepTags([]).state).toMatchObject({ phase: 'waiting', isEmptyResult: true });
});

it('stops at the cap', () => {
  const { state, finishPull } = sweepTags(createTags(MAX_SWEEP_TAG_COUNT + 1));
  expect(state.epcs).toHaveLength(MAX_SWEEP_TAG_COUNT);
  expect(finishPull).toHaveBeenCalled();
});

it('publishes at most 10 times for the 1,500 reads of one second', () => {
  const collector = createTagCollector();
  const listener = jest.fn();
  collector.store.subscribe(listener);
  const pull = collector.startPull(jest.fn());
  createTags(1_500).forEach((read, index) => {
    pull.onTag(read);
    if (index % 3 === 2) jest.advanceTimersByTime(2);
  });
  pull.onEnd('finished');
  expect(collector.store.getState().tagCount).toBe(1_500);
  expect(listener.mock.calls.length).toBeLessThanOrEqual(10);
});
