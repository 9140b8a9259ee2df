import { getItemIcon } from './itemIcons';

it.each([
  ['Stage monitor', 'Audio', 'speaker'],
  ['Handheld mic', 'Audio', 'microphone-variant'],
  ['PAR 64', 'Iluminación', 'spotlight-beam'],
  ['Q30 2 m', 'Treliças', 'hook'],
  ['Gaffer tape', 'Consumables', 'package-variant-closed'],
])('selects the icon for %s in %s', (name, category, expectedIcon) => {
  expect(getItemIcon({ name, category, isCase: false })).toBe(expectedIcon);
});

it('selects the case icon whatever the category', () => {
  expect(getItemIcon({ name: 'Mic rack', category: 'Audio', isCase: true })).toBe('treasure-chest');
});
