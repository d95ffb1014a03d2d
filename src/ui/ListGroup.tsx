import { Children, type PropsWithChildren } from "react";
import { Card } from "./Card";
import { Divider } from "./Divider";

/** An inset card of rows with a divider between each pair. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card style={{ paddingVertical: 0 }}>
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <>
          {rowIndex > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
