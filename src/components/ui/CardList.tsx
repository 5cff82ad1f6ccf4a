import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContentColumn } from './Screen';

/** These lists are re-sorted and replaced rather than prepended to, so the offset must stay put. */
const KEEP_SCROLL_OFFSET = { disabled: true };
/** Further than any bounded list of cards reaches, even at the largest text size. */
const WHOLE_LIST_DRAW_DISTANCE = 100_000;

interface CardListProps<Item> {
  items: readonly Item[];
  header?: ReactNode;
  /** For a list of bounded length: mounts the items below the screen after the first frame. */
  mountsAllItems?: boolean;
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
}

/** A virtualized list of cards, for a Screen with `isList`. */
export function CardList<Item>({
  items,
  header,
  mountsAllItems,
  getKey,
  renderItem,
}: CardListProps<Item>) {
  return (
    <FlashList
      data={items}
      drawDistance={mountsAllItems ? WHOLE_LIST_DRAW_DISTANCE : undefined}
      keyExtractor={getKey}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      renderItem={({ item }) => <ContentColumn className="pt-3">{renderItem(item)}</ContentColumn>}
      ListHeaderComponent={<ContentColumn className="gap-3">{header}</ContentColumn>}
      ListFooterComponent={<View className="pb-6 pt-3" />}
    />
  );
}
