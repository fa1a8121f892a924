import { type RefObject, useEffect, useRef, useState } from "react";
import type { FlatList, FlatListProps, ViewToken } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useStores } from "@/hooks/useStores";
import type { BarPosition } from "@/lib/song";

import type { EditorRow } from "./editorRows";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };
/** Where a row lands after scrolling, as a share of the list's height. */
const VIEW_POSITION = 0.15;

type FollowingListProps = { ref: RefObject<FlatList<EditorRow> | null> } & Partial<
  FlatListProps<EditorRow>
>;

function findRowIndex(rows: readonly EditorRow[], { sectionId, barIndex }: BarPosition): number {
  return rows.findIndex(
    (row) =>
      row.type === "bars" &&
      row.section.id === sectionId &&
      row.cells.some((cell) => cell.barIndex === barIndex),
  );
}

/** Returns list props that keep the sounding bar in view, without re-rendering the list. */
export function useFollowPlayback(songId: string, rows: readonly EditorRow[]): FollowingListProps {
  const { playback } = useStores();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<EditorRow>>(null);
  const visibleIndexesRef = useRef<(number | null)[]>([]);
  const isDraggingRef = useRef(false);
  // FlatList requires this callback to keep its identity.
  const [handleViewableItemsChanged] = useState(() => (info: { viewableItems: ViewToken[] }) => {
    visibleIndexesRef.current = info.viewableItems.map(({ index }) => index);
  });

  useEffect(
    () =>
      playback.subscribe(({ songId: playingSongId, position }, previousState) => {
        if (playingSongId !== songId || !position || position === previousState.position) return;
        const index = findRowIndex(rows, position);
        if (index === -1 || isDraggingRef.current || visibleIndexesRef.current.includes(index))
          return;
        listRef.current?.scrollToIndex({
          index,
          viewPosition: VIEW_POSITION,
          animated: !isMotionReduced,
        });
      }),
    [playback, songId, rows, isMotionReduced],
  );

  return {
    ref: listRef,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: handleViewableItemsChanged,
    onScrollBeginDrag: () => (isDraggingRef.current = true),
    onScrollEndDrag: () => (isDraggingRef.current = false),
    // The row is not measured yet: scroll near it, and the next chord corrects the offset.
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false }),
  };
}
