import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FileTextIcon from 'lucide-react-native/icons/file-text';

import { Card } from '@/components/ui/Card';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { ValueLine } from '@/components/ui/ValueLine';
import { formatSigned, joinDetails } from '@/domain/formatting';
import { buildServiceCsv, buildServiceDocument } from '@/domain/seaService/recordExport';
import { listSumTerms, type ServiceQuery, type ServiceReport } from '@/domain/seaService/report';
import { findVessel } from '@/domain/seaService/serviceLog';
import { listVesselTotals } from '@/domain/seaService/vesselTotals';
import { useFileTask } from '@/hooks/useFileTask';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectPaperSize, selectServiceLog } from '@/store/selectors';

import { MonthlyTotals } from './MonthlyTotals';

const BASE_NAME = 'sea-service-record';

function ExportRows({ query }: { query: ServiceQuery }) {
  const log = useAppState(selectServiceLog);
  const formatters = useAppState(selectFormatters);
  const paperSize = useAppState(selectPaperSize);
  const runFileTask = useFileTask();
  const exportPdf = () =>
    runFileTask((files) =>
      files.sharePdf({
        baseName: BASE_NAME,
        paperSize,
        content: buildServiceDocument(log, query, formatters),
      }),
    );
  const exportCsv = () =>
    runFileTask((files) =>
      files.shareFile({
        baseName: BASE_NAME,
        extension: 'csv',
        content: buildServiceCsv(log, query),
      }),
    );
  return (
    <RowGroup>
      <ListRow
        isCommand
        icon={FileTextIcon}
        tone="positive"
        title="Export PDF"
        subtitle="Your own record up to today, to check against a company letter."
        onPress={exportPdf}
      />
      <ListRow
        isCommand
        icon={FileSpreadsheetIcon}
        tone="positive"
        title="Export CSV"
        subtitle="The same record, for a spreadsheet."
        onPress={exportCsv}
      />
    </RowGroup>
  );
}

export function ReportDetails({ report, query }: { report: ServiceReport; query: ServiceQuery }) {
  const log = useAppState(selectServiceLog);
  const vesselTotals = listVesselTotals(report);
  return (
    <>
      <Section title="The sum">
        <Card>
          {listSumTerms(report).map(({ label, dayCount }, index) => (
            <ValueLine
              key={label}
              label={label}
              value={index === 0 ? String(dayCount) : formatSigned(dayCount)}
            />
          ))}
          <ValueLine isTotal label="Total" value={String(report.total)} />
        </Card>
      </Section>
      <MonthlyTotals months={report.months} />
      {vesselTotals.some(({ service }) => service) && (
        <Section title="By vessel">
          <Card>
            {vesselTotals.map(({ key, service, dayCount, credit }) => (
              <ValueLine
                key={key}
                label={findVessel(log, service)?.name ?? 'No boat recorded'}
                detail={joinDetails([
                  service?.position,
                  credit !== dayCount && `${credit} estimated credit`,
                ])}
                value={String(dayCount)}
              />
            ))}
          </Card>
        </Section>
      )}
      <Section title="Export">
        <ExportRows query={query} />
      </Section>
    </>
  );
}
