import { render, screen } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/interactions';
import { UiWrapper } from '../../../dev/testing/UiWrapper';
import { Button } from './Button';

it('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  render(<Button label="Save" onPress={onPress} />, { wrapper: UiWrapper });
  await pressControl('Save');
  await pressControl('Save');
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('shows a rejection as a toast and accepts the next press', async () => {
  const onPress = jest.fn(() => Promise.reject(new Error('Write failed')));
  render(<Button label="Save" onPress={onPress} />, { wrapper: UiWrapper });
  await pressControl('Save');
  expect(screen.getByText('That didn’t work. Try again.')).toBeOnTheScreen();
  await pressControl('Save');
  expect(onPress).toHaveBeenCalledTimes(2);
});
