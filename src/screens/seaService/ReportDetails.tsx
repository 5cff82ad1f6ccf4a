import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { ValueLine } from '@/components/ui/ValueLine';
import { formatSigned, joinDetails } from '@/domain/formatting';
import { formatTotal, type ServiceReport } from '@/domain/seaService/report';
import { findVesselLabel } from '@/domain/seaService/serviceLog';
import { listSumTerms } from '@/domain/seaService/sumTerms';
import { listVesselTotals } from '@/domain/seaService/vesselTotals';
import { useAppState } from '@/store/AppProvider';
import { selectServiceLog } from '@/store/selectors';

import { MonthlyTotals } from './MonthlyTotals';

export function ReportDetails({ report }: { report: ServiceReport }) {
  const log = useAppState(selectServiceLog);
  const vesselTotals = listVesselTotals(report);
  return (
    <>
      <MonthlyTotals months={report.months} />
      {vesselTotals.some(({ service }) => service) && (
        <Section title="By boat">
          <Card>
            {vesselTotals.map(({ key, service, dayCount, credit }) => (
              <ValueLine
                key={key}
                label={findVesselLabel(log, service) ?? 'No boat recorded'}
                detail={joinDetails([
                  service?.position,
                  service?.route,
                  credit !== dayCount && `${credit} estimated credit`,
                ])}
                value={String(dayCount)}
              />
            ))}
          </Card>
        </Section>
      )}
      <Section title="The sum">
        <Card>
          {listSumTerms(report).map(({ label, dayCount }, index) => (
            <ValueLine
              key={label}
              label={label}
              value={index === 0 ? String(dayCount) : formatSigned(dayCount)}
            />
          ))}
          <ValueLine
            isTotal
            label="Total"
            value={formatTotal(report.total, report.isApproximate)}
          />
        </Card>
      </Section>
    </>
  );
}
