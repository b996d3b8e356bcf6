import { useState } from 'react';
import type { ColorName } from '../../constants/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppIconButton } from './AppIconButton';
import { BottomSheet, SheetRows } from './BottomSheet';
import { ListRow } from './ListRow';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** For a disabled action, the reason. */
  description?: string | null;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isHidden?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <BottomSheet title={title} onDismiss={onClose}>
      <SheetRows>
        {actions
          .filter(({ isHidden }) => !isHidden)
          .map(({ label, icon, description, isDestructive, isDisabled, onPress }, index) => (
            <ListRow
              key={index}
              role="menuitem"
              title={label}
              titleColor={isDestructive ? 'error' : undefined}
              description={description}
              isDisabled={isDisabled}
              leading={<AppIcon name={icon} color={isDestructive ? 'error' : undefined} />}
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </SheetRows>
    </BottomSheet>
  );
}

interface ActionMenuProps extends Omit<ActionSheetProps, 'onClose'> {
  accessibilityLabel: string;
  icon?: IconName;
  color?: ColorName;
}

/** An icon button that opens an ActionSheet. */
export function ActionMenu({
  title,
  actions,
  icon = 'dots-vertical',
  ...buttonProps
}: ActionMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppIconButton {...buttonProps} icon={icon} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
