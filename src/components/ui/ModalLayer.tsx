import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '@/theme/ThemeProvider';

import { DoubleTapGuard } from './DoubleTapGuard';
import { ErrorRevealContext } from './errorReveal';
import { KeyboardInsetView } from './keyboard';
import { IsGroupedContext } from './ListRow';

/** Longer than a presentation takes. */
const PRESENTATION_TIMEOUT_MS = 700;
const TOP_MARGIN = 16;

export interface ModalLayerProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** iOS refuses a modal while a picker or another modal is closing, and never retries it. */
function usePresentationRetry() {
  const [attempt, setAttempt] = useState(0);
  const [isPresented, setIsPresented] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (isPresented) return;
    const timeout = setTimeout(() => setAttempt(attempt + 1), PRESENTATION_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [attempt, isPresented]);
  return { attempt, markPresented: () => setIsPresented(true) };
}

/** The scrim under a Sheet or a Dialog. A tap on it, or the system's back action, calls `onClose`. */
export function ModalLayer({ title, onClose, children }: ModalLayerProps) {
  const { top } = useSafeAreaInsets();
  const { attempt, markPresented } = usePresentationRetry();
  return (
    <Modal
      key={attempt}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onShow={markPresented}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeScope>
          {/* The scrim is not focusable: keyboards and screen readers use the panel's buttons. */}
          <View className="absolute inset-0 bg-scrim" />
          <KeyboardInsetView>
            <View
              className="flex-1 items-center"
              style={{ paddingTop: top + TOP_MARGIN }}
              onAccessibilityEscape={onClose}
            >
              <View
                className="absolute inset-0"
                onStartShouldSetResponder={() => true}
                onResponderRelease={onClose}
              />
              {/* The content is not a part of the form or the row group that opened it. */}
              <ErrorRevealContext value={null}>
                <IsGroupedContext value={false}>{children}</IsGroupedContext>
              </ErrorRevealContext>
            </View>
          </KeyboardInsetView>
          <DoubleTapGuard />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
