import { act, renderHook, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/interactions';
import { UiWrapper } from '../../../dev/testing/UiWrapper';
import { useDialog } from '../hooks/useDialog';

async function openConfirmation() {
  const { result } = renderHook(useDialog, { wrapper: UiWrapper });
  await waitFor(() => expect(result.current).not.toBeNull());
  const onAnswer = jest.fn();
  act(() => void result.current.confirm({ title: 'Write off?', confirmLabel: 'Write off' }).then(onAnswer));
  return { dialogs: result.current, onAnswer };
}

it.each([
  ['Write off', true],
  ['Cancel', false],
])('resolves the button %s to %s', async (label, expectedAnswer) => {
  const { onAnswer } = await openConfirmation();
  await pressControl(label);
  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
});

it('cancels a confirmation that another dialog replaces', async () => {
  const { dialogs, onAnswer } = await openConfirmation();
  await act(async () => void dialogs.alert({ title: 'Reader disconnected' }));
  expect(onAnswer).toHaveBeenCalledWith(false);
});
