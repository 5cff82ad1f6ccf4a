import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { ContentColumn } from './Screen';

/** These lists are re-sorted and replaced rather than prepended to, so the offset must stay put. */
const KEEP_SCROLL_OFFSET = { disabled: true };

/** The library's default on phones. Its browser default renders twice as many off-screen rows. */
const DRAW_DISTANCE = 250;

interface CardListProps<Item> {
  items: readonly Item[];
  header?: ReactNode;
  footer?: ReactNode;
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
}

/** A virtualized list of cards, for a Screen with `isList`. */
export function CardList<Item>({ items, header, footer, getKey, renderItem }: CardListProps<Item>) {
  return (
    <FlashList
      data={items}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getKey}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      renderItem={({ item }) => <ContentColumn className="pt-3">{renderItem(item)}</ContentColumn>}
      ListHeaderComponent={<ContentColumn className="gap-3">{header}</ContentColumn>}
      ListFooterComponent={<ContentColumn className="gap-3 pb-6 pt-3">{footer}</ContentColumn>}
    />
  );
}
