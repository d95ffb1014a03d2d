import { ListGroup } from "./ListGroup";
import { ListRow, type ListRowProps } from "./ListRow";
import { ModalSheet } from "./Sheet";

export interface MenuAction extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "color"> {
  onPress(): void;
}

interface ActionMenuProps {
  title: string;
  subtitle?: string;
  actions: MenuAction[];
  onClose(): void;
}

/** The sheet behind a "more" button. Choosing an action closes it. */
export function ActionMenu({ title, subtitle, actions, onClose }: ActionMenuProps) {
  return (
    <ModalSheet title={title} subtitle={subtitle} onClose={onClose}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
