import { useRef, type ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { BaseSheetProps } from './sheetTypes';

export interface MenuAction {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

interface MenuSheetProps extends Pick<BaseSheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  /** False entries are skipped, which allows `condition && action`. */
  actions: readonly (MenuAction | false)[];
}

/** A list of actions. The chosen one runs after the sheet has closed, so it can open another. */
export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps): ReactElement {
  const chosenAction = useRef<MenuAction | null>(null);

  function runChosenAction(): void {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onDidClose={runChosenAction}>
      <ListGroup>
        {actions
          .filter((action) => action !== false)
          .map((action) => {
            const color = action.isDestructive ? 'danger' : 'text';
            return (
              <ListRow
                key={action.label}
                title={action.label}
                titleColor={color}
                subtitle={action.description}
                leading={action.icon && <Icon name={action.icon} color={color} />}
                disabled={action.disabled}
                onPress={() => {
                  chosenAction.current = action;
                  sheetProps.onClose();
                }}
              />
            );
          })}
      </ListGroup>
    </Sheet>
  );
}
