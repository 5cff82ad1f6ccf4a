import { router } from 'expo-router';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';

import { DeleteAllButton } from '@/components/DeleteAllButton';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatRotation } from '@/domain/schedule/labels';
import { findInterval } from '@/domain/timeline';
import { goBack, resetToHome } from '@/hooks/navigation';
import { useDispatch } from '@/hooks/useDispatch';
import { APP_VERSION } from '@/lib/version';
import { updateSettings } from '@/store/actions/settings';
import { useAppState } from '@/store/AppProvider';
import {
  selectCurrency,
  selectFirstWeekday,
  selectSchedule,
  selectShowHolidays,
  selectToday,
} from '@/store/selectors';

import { BackupSection } from './BackupSection';
import { ReminderSection } from './ReminderSection';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const WEEK_START_OPTIONS = [
  { value: 6, label: 'Saturday' },
  { value: 0, label: 'Sunday' },
  { value: 1, label: 'Monday' },
];

export function SettingsScreen() {
  const settings = useAppState((state) => state.records.settings);
  const { cycles } = useAppState(selectSchedule);
  const cycle = findInterval(cycles, useAppState(selectToday)) ?? cycles[0];
  const currency = useAppState(selectCurrency);
  const firstWeekday = useAppState(selectFirstWeekday);
  const showHolidays = useAppState(selectShowHolidays);
  const tryDispatch = useDispatch();

  return (
    <Screen title="Settings" onBack={() => goBack('/')}>
      <RowGroup>
        <ListRow
          icon={RepeatIcon}
          title="Rotation"
          subtitle={cycle ? formatRotation(cycle.rotation) : 'Not set up'}
          onPress={() => router.navigate('/rotations')}
        />
        <ListRow
          icon={BanknoteIcon}
          title="Currency"
          subtitle={currency}
          onPress={() => router.navigate('/currency')}
        />
      </RowGroup>
      <BackupSection />
      <ReminderSection />
      <Section title="Display">
        <Card>
          <ChoiceField
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => tryDispatch(updateSettings({ theme }))}
          />
          <ChoiceField
            label="Week starts on"
            options={WEEK_START_OPTIONS}
            value={firstWeekday}
            onChange={(value) => tryDispatch(updateSettings({ firstWeekday: value }))}
          />
        </Card>
        <SwitchRow
          label="US holidays"
          hint="Mark them in the calendar"
          value={showHolidays}
          onChange={(value) => tryDispatch(updateSettings({ showHolidays: value }))}
        />
      </Section>
      <Section title="Hitchlight">
        <ListRow
          icon={ShieldCheckIcon}
          title="About and privacy"
          subtitle={`Version ${APP_VERSION}`}
          onPress={() => router.navigate('/about')}
        />
        <DeleteAllButton onDeleted={resetToHome} />
      </Section>
    </Screen>
  );
}
