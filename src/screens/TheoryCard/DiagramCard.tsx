import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card, useContentWidth } from "@/components/ui";
import type { Notation } from "@/hooks/useNotation";
import type { Key, Transposition } from "@/lib/theory";
import { spacing } from "@/themes";

/** Diagrams name notes from `notation.writtenKey`, and play from `concertKey`. */
export type DiagramProps = { concertKey: Key; transposition: Transposition; notation: Notation };

const PADDING = spacing.md;
const BORDER_WIDTH = 1;

/** The width inside a DiagramCard. */
export function useDiagramWidth(): number {
  return useContentWidth() - 2 * (PADDING + BORDER_WIDTH);
}

export function DiagramCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: PADDING } });
