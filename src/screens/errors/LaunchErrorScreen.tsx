import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, useColorScheme } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useAppFonts } from '@/theme/useAppFonts';

/** Uses neither the store nor the router, since either may be what failed. */
export function LaunchErrorScreen({ onRetry }: { onRetry(): void }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  if (!useAppFonts()) return null;
  return (
    <ThemeProvider scheme={scheme}>
      <ScrollView className="bg-canvas" contentContainerClassName="grow justify-center px-4 py-16">
        <EmptyState
          icon={TriangleAlertIcon}
          tone="warning"
          title="Hitchlight couldn’t start"
          message="Your saved records are untouched. Try again, and don’t delete the app: that would erase them."
        >
          <Button label="Try again" variant="primary" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </ThemeProvider>
  );
}
