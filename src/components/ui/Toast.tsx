import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Button } from './Button';
import { Icon } from './Icon';
import { useKeyboardHeight } from './keyboard';
import { Text } from './Text';

/** Keeps the toast above the tab bar and above a form's Save button. */
const BOTTOM_CLEARANCE = 96;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/** The library's slide ignores the system's reduced-motion setting. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface ToastContent {
  message: string;
  isError?: boolean;
  actions?: ToastAction[];
}

let latestContent: ToastContent | undefined;

export function showToast(content: ToastContent): void {
  latestContent = content;
  AccessibilityInfo.announceForAccessibility(content.message);
  const visibilityTime = content.isError || content.actions ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ props: content, visibilityTime });
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true });
}

export function hideToast(): void {
  Toast.hide();
}

/** Hides the toast of a failure that no longer applies. Any other toast stays. */
export function hideErrorToast(): void {
  if (latestContent?.isError) Toast.hide();
}

function ToastCard({ message, isError, actions }: ToastContent) {
  function runAction({ onPress }: ToastAction) {
    Toast.hide();
    onPress();
  }
  return (
    <View
      role="alert"
      className="min-h-14 w-11/12 max-w-[480px] flex-row flex-wrap items-center justify-end gap-x-3 rounded-card border border-outline bg-raised pl-4 pr-2"
    >
      <Icon
        icon={isError ? TriangleAlertIcon : CircleCheckIcon}
        color={isError ? 'danger' : 'positive'}
      />
      <Text size="small" className="min-w-[45%] flex-1 py-3">
        {message}
      </Text>
      <View className="max-w-full flex-row flex-wrap justify-end">
        {actions?.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            variant="plain"
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library only moves a hidden toast off screen, where its button would remain focusable.
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library's own `avoidKeyboard` works only on iOS.
  const keyboardHeight = useKeyboardHeight();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="card"
      animationConfig={NO_ANIMATION}
      position="bottom"
      bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_CLEARANCE}
      avoidKeyboard={false}
    />
  );
}
