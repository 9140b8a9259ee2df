import { createItem, createMovement, createView } from '../../dev/testing/factories';
import { groupMovementItems, sortItemIdsByName } from './dispatchLists';

const ITEMS = [createItem({ id: 'wash', name: 'Wash' }), createItem({ id: 'amp', name: 'Amplifier' })];
const MOVEMENT = createMovement({ itemIds: ['wash', 'mixer', 'amp'], returnedIds: [] });
const getIds = (items: { id: string }[]) => items.map(({ id }) => id);

it('separates the returned items from those still out, each by name', () => {
  const view = createView({ items: [...ITEMS, createItem({ id: 'mixer', name: 'Mixer' })] });
  const itemIds = sortItemIdsByName(view, MOVEMENT.itemIds);

  const groups = groupMovementItems(view, { ...MOVEMENT, returnedIds: ['mixer'] }, itemIds);

  expect([getIds(groups.outItems), getIds(groups.returnedItems)]).toEqual([['amp', 'wash'], ['mixer']]);
});

it('lists an item that is pulled after the sort', () => {
  const view = createView({ items: ITEMS });
  const itemIds = sortItemIdsByName(view, MOVEMENT.itemIds);

  view.applyChanges({ saved: { items: [createItem({ id: 'mixer' })] }, removedIds: {} });

  expect(getIds(groupMovementItems(view, MOVEMENT, itemIds).outItems)).toEqual(['amp', 'wash', 'mixer']);
});
