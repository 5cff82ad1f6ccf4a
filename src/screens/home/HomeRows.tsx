import { router } from 'expo-router';
import DownloadIcon from 'lucide-react-native/icons/download';

import { CredentialRow } from '@/components/CredentialRow';
import { MARK_ICONS, LOCATION_BADGES } from '@/components/dayPresentation';
import { ReminderStatusBanner } from '@/components/ReminderStatusBanner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { isExportOverdue } from '@/domain/backup';
import { listUrgentCredentials } from '@/domain/credentials';
import { toIsoDate } from '@/domain/dates';
import { sumCents } from '@/domain/pay/money';
import { findNextPersonalDate, getDayLocation } from '@/domain/planning/occasions';
import { useAppState } from '@/store/AppProvider';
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
  const payday = ledger.findNextPayday(today);
  if (payday === null) return null;
  const checks = ledger.listChecks({ from: payday, to: payday });
  const isIncomplete = checks.some((check) => check.isIncomplete);
  return (
    <ListRow
      {...MARK_ICONS.payday}
      title={payday === today ? 'Payday today' : 'Next payday'}
      badge={isIncomplete ? { label: 'Incomplete', tone: 'warning' } : undefined}
      subtitle={`${formatNearDate(payday)} · est. net`}
      value={formatMoney(sumCents(checks, (check) => check.effectiveNet))}
      onPress={() => router.navigate(`/check/${toIsoDate(payday)}`)}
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
      badge={LOCATION_BADGES[getDayLocation(schedule, next.day)]}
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
          subtitle="You have changes that no backup holds."
          onPress={() => router.navigate('/settings')}
        />
      )}
      <SetupChecklist />
    </>
  );
}
