import { AppIcon } from './AppIcon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'description' | 'badge' | 'onPress'> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  const icon = isSelected ? (
    <AppIcon name="radiobox-marked" color="primary" />
  ) : (
    <AppIcon name="radiobox-blank" color="outline" />
  );
  return (
    <ListRow {...rowProps} role="radio" aria-checked={isSelected} leading={icon} trailing={null} />
  );
}
