import { clsx } from 'clsx';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_MAX_WIDTH, TWO_COLUMN_MAX_WIDTH, useScreenLayout } from '@/hooks/useScreenLayout';

import { IconButton } from './Button';
import { KeyboardFooter, KeyboardScrollView, type KeyboardScrollViewRef } from './keyboard';
import { CappedText, Text } from './Text';

/** The header does not scroll, so its text stops growing before it fills a small screen. */
const MAX_TITLE_FONT_SIZE = 30;
const MAX_SUBTITLE_FONT_SIZE = 20;

interface ContentColumnProps {
  allowsTwoColumns?: boolean;
  className?: string;
  children: ReactNode;
}

/** Centers its children and applies the screen's horizontal padding. */
export function ContentColumn({ allowsTwoColumns, className, children }: ContentColumnProps) {
  const { hasTwoColumns } = useScreenLayout();
  const maxWidth = allowsTwoColumns && hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : COLUMN_MAX_WIDTH;
  return (
    <View className={clsx('w-full self-center px-4', className)} style={{ maxWidth }}>
      {children}
    </View>
  );
}

export interface ScreenHandle {
  /** Scrolls `view`, which is inside the screen's content, to the top. */
  scrollToView(view: View): void;
}

export interface ScreenProps {
  ref?: Ref<ScreenHandle>;
  /** Replaces the pinned header with a centered one that scrolls, under this picture. */
  picture?: ReactNode;
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  /** Pinned to the bottom edge, above the keyboard. */
  footer?: ReactNode;
  allowsTwoColumns?: boolean;
  /** True if the tab bar below this screen already covers the bottom inset. */
  isTab?: boolean;
  /** True if `children` is a list that scrolls by itself. */
  isList?: boolean;
  onBack?(): void;
  children: ReactNode;
}

export function Screen({
  ref,
  picture,
  title,
  subtitle,
  headerActions,
  footer,
  allowsTwoColumns,
  isTab,
  isList,
  onBack,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { isStacked } = useScreenLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<KeyboardScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    scrollToView(view) {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    },
  }));

  return (
    <View
      role="main"
      className="flex-1 bg-canvas"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTab ? 0 : insets.bottom,
      }}
    >
      {!picture && (
        <ContentColumn
          allowsTwoColumns={allowsTwoColumns}
          className="flex-row flex-wrap items-center gap-3 py-3"
        >
          {onBack && <IconButton label="Back" icon={ChevronLeftIcon} onPress={onBack} />}
          <View className={clsx('min-h-12 flex-1 justify-center', isStacked && 'min-w-[180px]')}>
            <CappedText role="heading" size="title" maxFontSize={MAX_TITLE_FONT_SIZE}>
              {title}
            </CappedText>
            {!!subtitle && (
              <CappedText size="small" color="secondary" maxFontSize={MAX_SUBTITLE_FONT_SIZE}>
                {subtitle}
              </CappedText>
            )}
          </View>
          {headerActions && <View className="flex-row items-center gap-2">{headerActions}</View>}
        </ContentColumn>
      )}
      {isList ? (
        children
      ) : (
        <KeyboardScrollView ref={scrollRef} footerHeight={footerHeight}>
          <View ref={contentRef} collapsable={false}>
            <ContentColumn allowsTwoColumns={allowsTwoColumns} className="gap-3 pb-6 pt-1">
              {picture && (
                <View className="items-center gap-1 pb-3 pt-8">
                  {picture}
                  <CappedText
                    role="heading"
                    size="title"
                    maxFontSize={MAX_TITLE_FONT_SIZE}
                    className="pt-3 text-center"
                  >
                    {title}
                  </CappedText>
                  <Text color="secondary" className="text-center">
                    {subtitle}
                  </Text>
                </View>
              )}
              {children}
            </ContentColumn>
          </View>
        </KeyboardScrollView>
      )}
      {footer && (
        <KeyboardFooter>
          <View
            className="border-t border-divider bg-canvas"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <ContentColumn className="gap-2 py-3">{footer}</ContentColumn>
          </View>
        </KeyboardFooter>
      )}
    </View>
  );
}
