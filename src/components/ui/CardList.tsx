import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContentColumn } from './Screen';

/** These lists are re-sorted and replaced rather than prepended to, so the offset must stay put. */
const KEEP_SCROLL_OFFSET = { disabled: true };

interface CardListProps<Item> {
  items: readonly Item[];
  header?: ReactNode;
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
}

/** A virtualized list of cards, for a Screen with `isList`. */
export function CardList<Item>({ items, header, getKey, renderItem }: CardListProps<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      renderItem={({ item }) => <ContentColumn className="pt-3">{renderItem(item)}</ContentColumn>}
      ListHeaderComponent={<ContentColumn className="gap-3">{header}</ContentColumn>}
      ListFooterComponent={<View className="pb-6 pt-3" />}
    />
  );
}
