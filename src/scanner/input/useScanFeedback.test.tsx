import { act, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle, type Ref } from 'react';

import { createFakeServices } from '../../../dev/fakes/services';
import { createMemoryApi } from '../../../dev/memoryApi/createMemoryApi';
import { AppProviders } from '../../AppProviders';
import { FeedbackToast } from './FeedbackToast';
import { useScanFeedback, type ScanFeedback, type ScanFeedbackState } from './useScanFeedback';

beforeEach(() => jest.useFakeTimers());

function TestToast({ ref }: { ref: Ref<ScanFeedbackState> }) {
  const scanFeedback = useScanFeedback();
  useImperativeHandle(ref, () => scanFeedback);
  return <FeedbackToast scanFeedback={scanFeedback} />;
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Returns a function that shows a feedback. */
async function renderToast() {
  const ref = createRef<ScanFeedbackState>();
  const services = createFakeServices({ server: createMemoryApi({ accounts: [] }).connection });
  render(
    <AppProviders services={services}>
      <TestToast ref={ref} />
    </AppProviders>,
  );
  await advanceTime(0);
  return (feedback: ScanFeedback) => act(() => ref.current!.showFeedback(feedback));
}

it('removes a feedback after 7 seconds', async () => {
  const showFeedback = await renderToast();
  showFeedback({ cue: 'success', title: 'Picked' });
  await advanceTime(6_999);
  expect(screen.getByText('Picked')).toBeOnTheScreen();

  await advanceTime(1);

  expect(screen.queryByText('Picked')).toBeNull();
});

it('keeps a persistent feedback past the timeout of the one that it replaced', async () => {
  const showFeedback = await renderToast();
  showFeedback({ cue: 'success', title: 'Picked' });

  showFeedback({ cue: 'refusal', title: 'Not registered', isPersistent: true });
  await advanceTime(60_000);

  expect(screen.getByText('Not registered')).toBeOnTheScreen();
});
