import { router } from 'expo-router';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import CalendarHeartIcon from 'lucide-react-native/icons/calendar-heart';
import ListIcon from 'lucide-react-native/icons/list';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';

import { DeleteAllButton } from '@/components/DeleteAllButton';
import { RotationLink } from '@/components/RotationLink';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { goBack, openRecord, resetToHome } from '@/hooks/navigation';
import { useDispatch } from '@/hooks/useDispatch';
import { APP_VERSION } from '@/lib/version';
import { updateSettings } from '@/store/actions/settings';
import { useAppState } from '@/store/AppProvider';
import { selectCurrency, selectFirstWeekday, selectShowHolidays } from '@/store/selectors';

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
  const jobs = useAppState((state) => state.records.jobs);
  const currency = useAppState(selectCurrency);
  const firstWeekday = useAppState(selectFirstWeekday);
  const showHolidays = useAppState(selectShowHolidays);
  const tryDispatch = useDispatch();

  return (
    <Screen title="Settings" onBack={() => goBack('/')}>
      <RowGroup>
        <RotationLink />
        {jobs.length > 0 && (
          <ListRow icon={BriefcaseIcon} title="New job" onPress={() => openRecord('job')} />
        )}
        {jobs.some(({ firstDay, lastDay }) => firstDay ?? lastDay) && (
          <ListRow icon={ListIcon} title="Job history" onPress={() => router.navigate('/jobs')} />
        )}
        <ListRow
          icon={CalendarHeartIcon}
          title="Personal dates"
          onPress={() => router.navigate('/personal-dates')}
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
