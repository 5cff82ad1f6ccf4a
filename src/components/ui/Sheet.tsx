import { clsx } from 'clsx';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import { ThemeScope } from '@/theme/ThemeProvider';

import { IconButton } from './Button';
import { IconMessage, type IconMessageProps } from './IconMessage';
import { KeyboardInsetView } from './keyboard';
import { Text } from './Text';

export const SHEET_MAX_WIDTH = 440;

interface OverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

function Overlay({ title, isCentered, onClose, children }: OverlayProps & { isCentered: boolean }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardInsetView>
          <View
            className={clsx(
              'flex-1 items-center',
              isCentered ? 'justify-center px-4 pb-4' : 'justify-end',
            )}
            style={{ paddingTop: insets.top + 16 }}
          >
            {/* The scrim is not focusable: keyboards and screen readers use the panel's buttons. */}
            <View
              className="absolute inset-0 bg-scrim"
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
            />
            <View
              onAccessibilityEscape={onClose}
              className={clsx(
                'w-full shrink overflow-hidden border border-hairline bg-surface',
                isCentered ? 'rounded-sheet' : 'rounded-t-sheet',
              )}
              style={{ maxWidth: SHEET_MAX_WIDTH, paddingBottom: isCentered ? 0 : insets.bottom }}
            >
              <ScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-3 p-4">{children}</View>
              </ScrollView>
            </View>
          </View>
        </KeyboardInsetView>
      </ThemeScope>
    </Modal>
  );
}

/** A panel at the bottom edge of a phone. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: OverlayProps) {
  const { width } = useScreenLayout();
  return (
    <Overlay title={title} isCentered={width > SHEET_MAX_WIDTH + 32} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <Text role="heading" aria-level={2} size="heading" className="flex-1 pl-1">
          {title}
        </Text>
        <IconButton label="Close" icon={XIcon} onPress={onClose} />
      </View>
      {children}
    </Overlay>
  );
}

/** A centered question or notice. It is open while it is mounted. */
export function Dialog({ onClose, children, ...messageProps }: OverlayProps & IconMessageProps) {
  return (
    <Overlay title={messageProps.title} isCentered onClose={onClose}>
      <IconMessage {...messageProps} />
      {children}
    </Overlay>
  );
}
