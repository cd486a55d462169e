export interface ListSection<Row> {
  label?: string;
  rows: Row[];
}

export type SectionItem<Row> =
  { type: 'label'; key: string } | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

/** Returns the items of a virtualized list. A section without rows is left out with its label. */
export function flattenSections<Row extends { id: string }>(
  sections: ListSection<Row>[],
): SectionItem<Row>[] {
  return sections.flatMap(({ label, rows }): SectionItem<Row>[] => {
    const items = rows.map((row, index): SectionItem<Row> => ({
      type: 'row',
      key: row.id,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    }));
    return label && items.length > 0 ? [{ type: 'label', key: label }, ...items] : items;
  });
}
