import { Children, Fragment, isValidElement, type ReactNode } from "react";

import Card from "@/components/ui/Card";
import Divider from "@/components/ui/Divider";

/** A card of rows with dividers between them. */
export default function RowGroup({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
