import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useGuardedAction, type Action } from './useGuardedAction';

export interface MenuItem {
  icon: IconName;
  label: string;
  onPress: Action;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface OverflowMenuProps {
  items: readonly MenuItem[];
  /** Replaces "More actions" as the label of the button and the title of the menu. */
  title?: string;
  icon?: IconName;
  variant?: 'plain' | 'filled';
}

/** A header button whose actions open at the bottom of the screen, within reach of the thumb. */
export function OverflowMenu({
  items,
  title,
  icon = 'ellipsis-horizontal',
  variant,
}: OverflowMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { runAction } = useGuardedAction();
  const label = title ?? t('common.moreActions');

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    runAction(item.onPress);
  }

  return (
    <>
      <IconButton icon={icon} label={label} variant={variant} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Column gap="xs">
            {items
              .filter((item) => !item.isHidden)
              .map((item) => (
                <Touchable key={item.label} onPress={() => selectItem(item)}>
                  <Row gap="md">
                    <Icon
                      name={item.icon}
                      size={24}
                      color={item.isDestructive ? 'error' : 'primary'}
                    />
                    <Text color={item.isDestructive ? 'error' : 'text'}>{item.label}</Text>
                  </Row>
                </Touchable>
              ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
