import { render, screen, within } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/interactions';
import { UiWrapper } from '../../../dev/testing/UiWrapper';
import { WeekStrip } from './WeekStrip';
import { TAB_ROLE } from './Touchable';

const TODAY = '2027-03-10';

function renderStrip(selectedDate: string) {
  const onSelect = jest.fn();
  render(<WeekStrip selectedDate={selectedDate} today={TODAY} minDate={TODAY} onSelect={onSelect} />, {
    wrapper: UiWrapper,
  });
  return onSelect;
}

it('disables the days before minDate', async () => {
  renderStrip(TODAY);
  const strip = within(await screen.findByTestId('week-strip'));
  expect(strip.getAllByRole(TAB_ROLE, { disabled: true })).toHaveLength(3);
});

it('stops at minDate when it moves back a week', async () => {
  const onSelect = renderStrip('2027-03-15');
  await pressControl('Previous week');
  expect(onSelect).toHaveBeenCalledWith(TODAY);
});
