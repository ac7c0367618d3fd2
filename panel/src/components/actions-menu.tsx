import { ActionIcon, Menu } from '@mantine/core';
import { type Icon, More } from 'iconsax-reactjs';
import { type ReactElement, useRef } from 'react';

export interface MenuAction {
  label: string;
  icon: Icon;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface ActionsMenuProps {
  /** Names the row or card, for screen readers. */
  subject: string;
  actions: MenuAction[];
}

export function ActionsMenu({ subject, actions }: ActionsMenuProps): ReactElement {
  const triggerRef = useRef<HTMLButtonElement>(null);

  function selectAction(action: MenuAction): void {
    // A dialog returns focus to the element that had it, and the menu item is about to unmount.
    triggerRef.current?.focus();
    action.onSelect();
  }

  return (
    <Menu>
      <Menu.Target>
        <ActionIcon ref={triggerRef} aria-label={`Actions for ${subject}`}>
          <More size={20} aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {actions.map((action) => (
          <Menu.Item
            key={action.label}
            color={action.isDestructive ? 'error' : undefined}
            leftSection={<action.icon size={18} aria-hidden />}
            onClick={() => selectAction(action)}
          >
            {action.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
