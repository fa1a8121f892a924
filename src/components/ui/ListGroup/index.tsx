import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles, spacing } from "@/themes";

import { Card } from "../Card";

export function ListSeparator(): ReactElement {
  return <View style={useStyles().separator} />;
}

/** An outlined card of rows with a separator between each pair. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <ListSeparator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { padding: 0, overflow: "hidden" },
  separator: { height: 1, marginHorizontal: spacing.gutter, backgroundColor: colors.border },
}));
