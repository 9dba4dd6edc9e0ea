import type { ComponentProps, ReactElement } from "react";

import { Icon } from "./icon";
import { ListRow } from "./list-row";

interface CheckboxRowProps extends ComponentProps<typeof ListRow> {
  isChecked: boolean;
}

/** One row of a multiple selection. */
export function CheckboxRow({ isChecked, ...props }: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      trailing={
        <Icon
          name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
          color={isChecked ? "accent" : "secondaryText"}
        />
      }
      {...props}
    />
  );
}
