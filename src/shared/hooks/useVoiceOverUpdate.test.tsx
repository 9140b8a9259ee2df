import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useVoiceOverUpdate } from './useVoiceOverUpdate';

it('announces only a changed message, and only on iOS', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = renderHook(useVoiceOverUpdate, { initialProps: 'Far' });

  ['Far', 'Near', null].forEach(rerender);

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Near']] : []);
});
