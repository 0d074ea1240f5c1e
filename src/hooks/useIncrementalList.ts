import { useState } from 'react';

const PAGE_SIZE = 25;

/** Shows a long list page by page, inside a scroll view that cannot virtualise it. */
export function useIncrementalList<Item>(items: Item[]): {
  shownItems: Item[];
  remainingCount: number;
  showMore(): void;
} {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return {
    shownItems: items.slice(0, limit),
    remainingCount: Math.max(items.length - limit, 0),
    showMore: () => setLimit(limit * 2),
  };
}
