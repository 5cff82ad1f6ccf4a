import { View } from 'react-native';

import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Section } from '@/components/ui/Section';
import { ValueLine } from '@/components/ui/ValueLine';
import { getDateParts, getUnitRange } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import {
  buildServiceReport,
  groupMonthsByYear,
  type ServiceQuery,
  type ServiceReport,
} from '@/domain/seaService/report';
import { MONTH_NAMES } from '@/registry/calendarNames';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog } from '@/store/selectors';

/** Twelve months that start mid-month overlap 13 calendar months. Longer ranges group by year. */
const MAX_BAR_COUNT = 13;
/** With more bars than this, a month's label is one letter. */
const MAX_WIDE_LABEL_COUNT = 6;

type Months = ServiceReport['months'];

function formatDays(dayCount: number): string {
  return formatCount(dayCount, 'day');
}

function describePeriod(name: string | number, period: { dayCount: number; isUnknown: boolean }) {
  return `${name}: ${period.isUnknown ? 'unknown' : formatDays(period.dayCount)}`;
}

/** One bar compares nothing, so a range within one month is charted with the 11 months before it. */
export function ServiceChart({ report, query }: { report: ServiceReport; query: ServiceQuery }) {
  const log = useAppState(selectServiceLog);
  const { formatDate } = useAppState(selectFormatters);
  const { to } = query.range;
  const isOneMonth = report.months.length === 1;
  const { months } = isOneMonth
    ? buildServiceReport(log, {
        ...query,
        range: { from: getUnitRange('month', to, -11).from, to },
      })
    : report;
  const isYearly = months.length > MAX_BAR_COUNT;
  const periods = isYearly
    ? groupMonthsByYear(months).map((group) => ({
        ...group,
        name: String(group.year),
        axisLabel: `’${String(group.year).slice(2)}`,
      }))
    : months.map((period) => {
        const { year, month } = getDateParts(period.from);
        const name = `${MONTH_NAMES[month - 1]} ${year}`;
        const axisLabel = name.slice(0, months.length > MAX_WIDE_LABEL_COUNT ? 1 : 3);
        return { ...period, name, axisLabel };
      });
  const bars = periods.slice(-MAX_BAR_COUNT).map((period) => ({
    axisLabel: period.axisLabel,
    value: period.dayCount,
    isUnknown: period.isUnknown,
    description: describePeriod(period.name, period),
  }));
  const yearlyTitle = bars.length < periods.length ? `Last ${bars.length} years` : 'Days by year';
  const monthlyTitle = isOneMonth ? `12 months to ${formatDate(to, 'short')}` : 'Days by month';
  const title = isYearly ? yearlyTitle : monthlyTitle;
  return <BarChart title={title} bars={bars} formatValue={formatDays} />;
}

function MonthLines({ months }: { months: Months }) {
  const { formatDate } = useAppState(selectFormatters);
  return months.map(({ from, dayCount, isUnknown }) => (
    <ValueLine
      key={from}
      label={formatDate(from, 'monthYear')}
      value={isUnknown ? 'Unknown' : String(dayCount)}
    />
  ));
}

export function MonthlyTotals({ months }: { months: Months }) {
  return (
    <Section title="By month">
      <Card>
        {months.length > MAX_BAR_COUNT ? (
          <View className="-my-2">
            {groupMonthsByYear(months).map((group) => (
              <Disclosure key={group.year} label={describePeriod(group.year, group)}>
                <MonthLines months={group.months} />
              </Disclosure>
            ))}
          </View>
        ) : (
          <MonthLines months={months} />
        )}
      </Card>
    </Section>
  );
}
