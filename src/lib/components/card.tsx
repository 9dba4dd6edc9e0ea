import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { radii, spacing } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { Divider } from "./divider";

export function Card({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

/** A card with a divider between its children. */
export function ListCard({ children, style, ...props }: ViewProps): ReactElement {
  return (
    <Card style={[styles.list, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListCardItemProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive rows look like a single ListCard. */
export function ListCardItem({
  isFirst,
  isLast,
  children,
  style,
  ...props
}: ListCardItemProps): ReactElement {
  return (
    <Card
      style={[styles.list, !isFirst && styles.squareTop, !isLast && styles.squareBottom, style]}
      {...props}
    >
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.cardPadding,
  },
  list: { paddingVertical: 0 },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
