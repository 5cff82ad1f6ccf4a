import { router } from 'expo-router';
import DownloadIcon from 'lucide-react-native/icons/download';

import { CredentialRow } from '@/components/CredentialRow';
import { MARK_ICONS, WHEREABOUTS_BADGES } from '@/components/dayPresentation';
import { ReminderStatusBanner } from '@/components/ReminderStatusBanner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { isExportOverdue } from '@/domain/backup';
import { listUrgentCredentials } from '@/domain/credentials';
import { toIsoDate } from '@/domain/dates';
import { findNextPersonalDate, getWhereabouts } from '@/domain/planning/occasions';
import { useAppState } from '@/providers/AppProvider';
import {
  selectFormatters,
  selectHasReminders,
  selectPayLedger,
  selectSchedule,
  selectToday,
} from '@/store/selectors';

import { SetupChecklist } from './SetupChecklist';

/** More rows would push the payday off the first screen. */
const MAX_EXPIRED_ROWS = 3;

function CredentialAlerts() {
  const credentials = useAppState((state) => state.records.credentials);
  const { expired, nextDue } = listUrgentCredentials(credentials, useAppState(selectToday));
  const hiddenCount = expired.length - MAX_EXPIRED_ROWS;
  return (
    <>
      {expired.slice(-MAX_EXPIRED_ROWS).map((credential) => (
        <CredentialRow key={credential.id} credential={credential} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`See ${hiddenCount} more expired`}
          variant="plain"
          onPress={() => router.navigate('/credentials')}
        />
      )}
      {nextDue && <CredentialRow credential={nextDue} />}
    </>
  );
}

function NextPaydayRow() {
  const today = useAppState(selectToday);
  const ledger = useAppState(selectPayLedger);
  const { formatNearDate, formatMoney } = useAppState(selectFormatters);
  const check = ledger?.findCheck(ledger.getNextPayday(today));
  if (!check) return null;
  return (
    <ListRow
      {...MARK_ICONS.payday}

      title={check.payday === today ? 'Payday today' : 'Next payday'}
      badge={check.isIncomplete ? { label: 'Incomplete', tone: 'warning' } : undefined}
      subtitle={`${formatNearDate(check.payday)} · est. net`}
      value={formatMoney(check.net)}
      onPress={() => router.navigate(`/check/${toIsoDate(check.payday)}`)}
    />
  );
}

function NextPersonalDateRow() {
  const schedule = useAppState(selectSchedule);
  const personalDates = useAppState((state) => state.records.personalDates);
  const { formatNearDate } = useAppState(selectFormatters);
  const next = findNextPersonalDate(personalDates, useAppState(selectToday));
  if (!next) return null;
  return (
    <ListRow
      {...MARK_ICONS.personal}
      title={next.name}
      badge={WHEREABOUTS_BADGES[getWhereabouts(schedule, next.day)]}
      subtitle={formatNearDate(next.day)}
      onPress={() => router.navigate(`/day/${toIsoDate(next.day)}`)}
    />
  );
}

export function HomeRows() {
  const isBackupOverdue = useAppState((state) =>
    isExportOverdue(state.records.settings, state.today),
  );
  const expectsReminders = useAppState(
    (state) => selectHasReminders(state) && state.reminderStatus?.permission !== 'unsupported',
  );
  return (
    <>
      <CredentialAlerts />
      <NextPaydayRow />
      <NextPersonalDateRow />
      {expectsReminders && <ReminderStatusBanner offersPrompt />}
      {isBackupOverdue && (
        <ListRow
          icon={DownloadIcon}
          title="Time for a backup"
          subtitle="Changes have gone 90 days without one."
          onPress={() => router.navigate('/settings')}
        />
      )}
      <SetupChecklist />
    </>
  );
}
