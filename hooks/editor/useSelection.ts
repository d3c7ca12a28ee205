import { useCallback, useState } from 'react';

interface Selection<Item> {
  item: Item;
  /** Differs on every selection, so a component with this key starts afresh each time. */
  key: number;
}

/** The row whose sheets are shown. It stays selected while they animate out. */
export function useSelection<Item>(): [Selection<Item> | null, (item: Item) => void] {
  const [selection, setSelection] = useState<Selection<Item> | null>(null);
  const selectItem = useCallback(
    (item: Item) => setSelection((previous) => ({ item, key: (previous?.key ?? 0) + 1 })),
    [],
  );
  return [selection, selectItem];
}
