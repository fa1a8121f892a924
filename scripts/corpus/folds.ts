const FOLD_COUNT = 5;

type Fold<Item> = { trainingItems: Item[]; testItems: Item[] };

/** The five-fold cross-validation split: item `i` is tested in fold `i % 5`. */
export function splitIntoFolds<Item>(items: readonly Item[]): Fold<Item>[] {
  return Array.from({ length: FOLD_COUNT }, (_, foldIndex) => ({
    trainingItems: items.filter((_item, index) => index % FOLD_COUNT !== foldIndex),
    testItems: items.filter((_item, index) => index % FOLD_COUNT === foldIndex),
  }));
}
