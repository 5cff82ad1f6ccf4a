import { memo } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueLine } from '@/components/ui/ValueLine';
import { getNextTwelveMonths } from '@/domain/dates';
import type { CheckChange, Impact } from '@/domain/editing/impact';
import { formatCount, type Formatters } from '@/domain/formatting';
import { sumCents } from '@/domain/pay/money';
import { listCrewChanges } from '@/domain/schedule/crewChanges';
import { getLocation } from '@/domain/schedule/dayKinds';
import { DESTINATION_LABELS } from '@/domain/schedule/labels';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { OccasionChanges } from './OccasionChanges';

const MAX_CHECK_LINES = 3;

interface Line {
  label: string;
  value: string;
  detail?: string;
}

/** Lists the crew changes from the first day that moves, up to the next day aboard. */
function listCrewChangeLines({ after, days }: Impact, { formatNearDate }: Formatters): Line[] {
  const moved = days.find(({ before, after }) => getLocation(before) !== getLocation(after));
  if (!moved) return [];
  const crewChanges = listCrewChanges(after.schedule, getNextTwelveMonths(moved.day));
  return crewChanges.slice(0, 2).map(({ day, destination }) => ({
    label: DESTINATION_LABELS[destination],
    value: formatNearDate(day),
  }));
}

function createCheckLine(label: string, checks: CheckChange[], { formatMoney }: Formatters): Line {
  const net = sumCents(checks, (check) => check.netDifference);
  const gross = sumCents(checks, (check) => check.grossDifference);
  return {
    label,
    value: net === 0 ? 'No change' : `${net > 0 ? 'Adds' : 'Costs'} ${formatMoney(Math.abs(net))}`,
    detail:
      gross === net || gross === 0
        ? undefined
        : `${formatMoney(Math.abs(gross))} ${gross > 0 ? 'more' : 'less'} before deductions`,
  };
}

/** Lists the first checks one by one, and sums up the rest. */
function listCheckLines({ checks, today }: Impact, formatters: Formatters): Line[] {
  const pastChecks = checks.filter(({ payday }) => payday < today);
  const groupedCount = pastChecks.length > MAX_CHECK_LINES ? pastChecks.length : 0;
  const listedChecks = checks.slice(groupedCount, groupedCount + MAX_CHECK_LINES);
  const laterChecks = checks.slice(groupedCount + MAX_CHECK_LINES);
  const lines = listedChecks.map((check) =>
    createCheckLine(`${formatters.formatDate(check.payday, 'short')} check`, [check], formatters),
  );
  if (groupedCount > 0) {
    lines.unshift(createCheckLine(formatCount(groupedCount, 'past check'), pastChecks, formatters));
  }
  if (laterChecks.length > 0) {
    const lastMonth = formatters.formatDate(laterChecks.at(-1)!.payday, 'monthYear');
    const line = createCheckLine(
      formatCount(laterChecks.length, 'later check'),
      laterChecks,
      formatters,
    );
    lines.push({ ...line, detail: `In all, through ${lastMonth}` });
  }
  return lines;
}

/** Shows what a form's action would move. It renders nothing if no figure would. */
export const ImpactPreview = memo(function ImpactPreview({ impact }: { impact: Impact }) {
  const formatters = useAppState(selectFormatters);
  const { before, after, days, seaDayDifference, newConflicts } = impact;
  const lines = [...listCrewChangeLines(impact, formatters), ...listCheckLines(impact, formatters)];
  if (seaDayDifference !== 0) {
    const value = `${Math.abs(seaDayDifference)} ${seaDayDifference > 0 ? 'more' : 'fewer'}`;
    lines.push({ label: 'Sea days so far', value });
  }
  if (lines.length + newConflicts.length === 0) return null;

  return (
    <Card testID="impact-preview">
      <Text size="overline" color="secondary">
        If you save
      </Text>
      {lines.map((line, index) => (
        <ValueLine key={index} {...line} />
      ))}
      {days.length > 0 && <OccasionChanges before={before.schedule} after={after.schedule} />}
      {newConflicts.length > 0 && (
        <Text size="small" color="warning">
          {formatCount(newConflicts.length, 'other record')} would need review.
        </Text>
      )}
    </Card>
  );
});
