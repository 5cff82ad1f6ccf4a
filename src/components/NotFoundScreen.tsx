import CompassIcon from 'lucide-react-native/icons/compass';

import { resetToHome } from '@/hooks/navigation';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen title="Hitchlight">
      <EmptyState
        icon={CompassIcon}
        tone="neutral"
        title="Page not found"
        message="This link is wrong, or what it pointed to has been deleted."
      >
        <Button label="Go to Home" variant="primary" onPress={resetToHome} />
      </EmptyState>
    </Screen>
  );
}
