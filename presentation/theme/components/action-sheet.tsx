import type { ReactElement } from "react";
import { ListGroup, ListRow, type ListRowProps } from "./list-row";
import { Sheet } from "./sheet/sheet";

export type SheetAction = ListRowProps & { onPress: () => void };

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu of actions. It calls `onClose` before the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  const runAction = (action: SheetAction): void => {
    onClose();
    action.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow key={action.title} trailing={null} {...action} onPress={() => runAction(action)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
