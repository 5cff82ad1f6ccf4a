import { HibernationRow } from '@/components/HibernationAdvice';
import { ReminderStatusBanner } from '@/components/ReminderStatusBanner';
import { RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDispatch } from '@/hooks/useDispatch';
import { updateSettings } from '@/store/actions/settings';
import { useAppState, useAppStore } from '@/store/AppProvider';
import { selectHasReminders } from '@/store/selectors';

export function ReminderSection() {
  const store = useAppStore();
  const settings = useAppState((state) => state.records.settings);
  const hasReminders = useAppState(selectHasReminders);
  const tryDispatch = useDispatch();

  function setReminderOption(
    name: 'followUpReminders' | 'crewChangeReminders',
    isEnabled: boolean,
  ) {
    const isSaved = tryDispatch(updateSettings({ [name]: isEnabled }));
    if (isSaved && isEnabled) void store.requestReminderPermission();
  }

  return (
    <Section title="Reminders">
      <ReminderStatusBanner offersPrompt={hasReminders} />
      <RowGroup>
        <SwitchRow
          label="Expiry follow-ups"
          hint="30 and 7 days before a credential expires"
          value={settings.followUpReminders}
          onChange={(value) => setReminderOption('followUpReminders', value)}
        />
        <SwitchRow
          label="Crew change"
          hint="The day before each one"
          value={settings.crewChangeReminders}
          onChange={(value) => setReminderOption('crewChangeReminders', value)}
        />
        <HibernationRow />
      </RowGroup>
    </Section>
  );
}
