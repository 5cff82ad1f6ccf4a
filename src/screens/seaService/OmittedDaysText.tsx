import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/formatting';
import type { ServiceReport } from '@/domain/seaService/report';

export function OmittedDaysText({ report }: { report: ServiceReport }) {
  if (report.omittedDayCount === 0) return null;
  return (
    <Text size="caption" color="secondary" className="text-center">
      Leaves out {formatCount(report.omittedDayCount, 'day')} from another time or boat.
    </Text>
  );
}
