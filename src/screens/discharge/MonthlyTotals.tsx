import { View } from 'react-native';

import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Section } from '@/components/ui/Section';
import { ValueLine } from '@/components/ui/ValueLine';
import { formatCount } from '@/domain/formatting';
import { groupMonthsByYear, type ServiceReport } from '@/domain/seaService/report';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

/** Twelve months that start mid-month overlap 13 calendar months. Longer ranges group by year. */
const MAX_BAR_COUNT = 13;

type Months = ServiceReport['months'];

function formatDays(dayCount: number): string {
  return formatCount(dayCount, 'day');
}

function MonthLines({ months }: { months: Months }) {
  const { formatDate } = useAppState(selectFormatters);
  return months.map(({ from, dayCount }) => (
    <ValueLine key={from} label={formatDate(from, 'monthYear')} value={String(dayCount)} />
  ));
}

export function MonthlyTotals({ months }: { months: Months }) {
  const { formatDate } = useAppState(selectFormatters);
  const years = months.length > MAX_BAR_COUNT ? groupMonthsByYear(months) : null;
  const periods = years
    ? years.map(({ year, dayCount }) => ({
        name: String(year),
        axisLabel: `’${String(year).slice(2)}`,
        dayCount,
      }))
    : months.map(({ from, dayCount }) => ({
        name: formatDate(from, 'monthYear'),
        axisLabel: formatDate(from, 'monthYear').charAt(0),
        dayCount,
      }));
  const bars = periods.map(({ name, axisLabel, dayCount }) => ({
    axisLabel,
    value: dayCount,
    description: `${name}: ${formatDays(dayCount)}`,
  }));

  return (
    <Section title="By month">
      {bars.length > 1 && bars.length <= MAX_BAR_COUNT && (
        <BarChart title="Days served" bars={bars} formatValue={formatDays} />
      )}
      <Card>
        {years ? (
          <View className="-my-2">
            {years.map((group) => (
              <Disclosure key={group.year} label={`${group.year}: ${formatDays(group.dayCount)}`}>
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
