import { createSectionFlattener } from './cardListEntries';

const ROWS = ['a', 'b', 'c', 'd'].map((id) => ({ id }));

it('omits the header of an empty section', () => {
  const sections = [
    { key: 'empty', title: 'Empty', rows: [] },
    { key: 'full', title: 'Full', rows: ROWS.slice(0, 1) },
  ];

  expect(createSectionFlattener()(sections, 10)).toMatchObject([
    { section: { key: 'full' } },
    { row: ROWS[0] },
  ]);
});

it("keeps an unchanged row's entry", () => {
  const flattenSections = createSectionFlattener();
  const previous = flattenSections([{ key: 'rows', rows: ROWS }], 10);

  const entries = flattenSections([{ key: 'rows', rows: ROWS.slice(1) }], 10);

  expect(entries[1]).toBe(previous[2]);
});

it('replaces the entry of a row that becomes the first', () => {
  const flattenSections = createSectionFlattener();
  flattenSections([{ key: 'rows', rows: ROWS }], 10);

  const entries = flattenSections([{ key: 'rows', rows: ROWS.slice(1) }], 10);

  expect(entries[0]).toMatchObject({ row: ROWS[1], isFirst: true });
});
