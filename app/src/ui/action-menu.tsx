import { useRef } from 'react';
import { Platform } from 'react-native';
import type { Action } from './button';
import { Divided } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

interface MenuAction extends Action {
  hint?: string;
  danger?: boolean;
}

interface ActionMenuProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** `false` leaves one out: `canCancel && { … }`. */
  actions: (MenuAction | false)[];
}

/** Closes itself, then runs the chosen action. */
export function ActionMenu({ actions, ...sheet }: ActionMenuProps) {
  const waiting = useRef<MenuAction>(undefined);

  function choose(action: MenuAction) {
    sheet.onClose();
    // iOS won't present a dialog, picker or share sheet while this one is still leaving.
    if (Platform.OS === 'ios') waiting.current = action;
    else action.onPress();
  }

  function runWaiting() {
    waiting.current?.onPress();
    waiting.current = undefined;
  }

  return (
    <Sheet {...sheet} onDismiss={runWaiting}>
      <Divided>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.hint}
                icon={action.icon}
                danger={action.danger}
                disabled={action.disabled}
                chevron={false}
                onPress={() => choose(action)}
              />
            ),
        )}
      </Divided>
    </Sheet>
  );
}
