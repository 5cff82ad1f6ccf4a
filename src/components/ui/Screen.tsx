import { clsx } from 'clsx';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_MAX_WIDTH, TWO_COLUMN_MAX_WIDTH, useScreenLayout } from '@/hooks/useScreenLayout';

import { IconButton } from './Button';
import { KeyboardFooter, KeyboardScrollView } from './keyboard';
import { CappedText } from './Text';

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

export interface ScreenProps {
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  /** Pinned to the bottom edge, above the keyboard. */
  footer?: ReactNode;
  allowsTwoColumns?: boolean;
  /** True if the dock below this screen already covers the bottom inset. */
  isTab?: boolean;
  /** True if `children` is a list that scrolls by itself. */
  isList?: boolean;
  onBack?(): void;
  children: ReactNode;
}

export function Screen({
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
      {isList ? (
        children
      ) : (
        <KeyboardScrollView footerHeight={footerHeight}>
          <ContentColumn allowsTwoColumns={allowsTwoColumns} className="gap-3 pb-6 pt-1">
            {children}
          </ContentColumn>
        </KeyboardScrollView>
      )}
      {footer && (
        <KeyboardFooter>
          <View
            className="border-t border-hairline bg-canvas"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <ContentColumn className="gap-2 py-3">{footer}</ContentColumn>
          </View>
        </KeyboardFooter>
      )}
    </View>
  );
}
