import { AppState, type AppStateStatus } from 'react-native';

import { appState } from './appState';

function collectStates(statuses: AppStateStatus[]) {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const states: boolean[] = [];
  appState.subscribe((isForeground) => states.push(isForeground));
  statuses.forEach((status) => addEventListener.mock.lastCall?.[1](status));
  return states;
}

it('stays in the foreground under a system sheet', () => {
  expect(collectStates(['inactive', 'active'])).toEqual([true]);
});

it('reports a move to the background and back', () => {
  expect(collectStates(['inactive', 'background', 'active'])).toEqual([true, false, true]);
});
