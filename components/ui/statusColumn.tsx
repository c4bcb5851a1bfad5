import { Badge, type BadgeProps } from './Badge';
import type { Column } from './Table';

/** A column that shows a badge and exports its label. */
export const createStatusColumn = <Item,>(
  getBadge: (item: Item) => BadgeProps,
  { title = 'Status', flex }: { title?: string; flex?: number } = {},
): Column<Item> => ({
  title,
  flex,
  getValue: (item) => getBadge(item).label,
  renderCell: (item) => <Badge {...getBadge(item)} />,
});
