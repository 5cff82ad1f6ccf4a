import InfoIcon from 'lucide-react-native/icons/info';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import LockIcon from 'lucide-react-native/icons/lock';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/navigation';
import { APP_VERSION } from '@/lib/version';

const STATEMENTS = [
  {
    icon: LockIcon,
    title: 'Your records stay here',
    subtitle: 'Hitchlight has no account, server, ads or analytics. It works with no signal.',
  },
  {
    icon: ShieldCheckIcon,
    title: 'Only you send them anywhere',
    subtitle:
      'Records leave this device only when you export or share them. They stay out of cloud backups, so export before you change phones.',
  },
  {
    icon: LayoutGridIcon,
    title: 'Home-screen widget',
    subtitle:
      'Touch and hold your phone’s home screen to add it. It shows your hitch day and next crew change, and never pay, credentials or sick days.',
  },
  {
    icon: TriangleAlertIcon,
    title: 'Crash reports',
    subtitle:
      'If the app fails, it may send Sentry the kind of error, where in the code it happened, and the app and system versions. Nothing you typed is sent. Crashes in the phone’s native code go unreported.',
  },
  {
    icon: InfoIcon,
    title: 'Figures are estimates',
    subtitle:
      'Your employer decides your pay, and the Coast Guard decides what sea service counts.',
  },
];

export function AboutScreen() {
  return (
    <Screen
      title="About Hitchlight"
      subtitle={`Version ${APP_VERSION}`}
      onBack={() => goBack('/settings')}
    >
      {STATEMENTS.map((statement) => (
        <ListRow key={statement.title} tone="positive" {...statement} />
      ))}
    </Screen>
  );
}
