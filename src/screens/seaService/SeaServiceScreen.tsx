import { useState } from 'react';

import { ReviewBanner } from '@/components/ReviewBanner';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { DayRange } from '@/domain/dates';
import { buildServiceReport, formatTotal, type ServiceReport } from '@/domain/seaService/report';
import { goBack, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog, selectToday } from '@/store/selectors';

import { ServiceChart } from './MonthlyTotals';
import { OmittedDaysText } from './OmittedDaysText';
import { PaperworkSection } from './PaperworkSection';
import { ProgressSection } from './ProgressSection';
import { QueryPanel, QueryPill } from './QueryPanel';
import { RecordSections } from './RecordSections';
import { ReportDetails } from './ReportDetails';
import { UnknownServiceBanner } from './UnknownServiceBanner';
import type { RangeParams } from './useRangeFields';
import { useServiceQuery } from './useServiceQuery';

interface ReportTotalProps {
  report: ServiceReport;
  range: DayRange;
  /** False if the pill already shows the dates. */
  showsDates: boolean;
}

function ReportTotal({ report, range, showsDates }: ReportTotalProps) {
  const { formatRange } = useAppState(selectFormatters);
  const { total, stillScheduled, credit, isApproximate } = report;
  const includesFuture = range.to > useAppState(selectToday);
  const dates = showsDates ? formatRange(range) : undefined;
  return (
    <>
      <HeadlineFigure
        testID="discharge-total"
        label={includesFuture ? 'Days served and scheduled' : 'Days served'}
        value={formatTotal(total, isApproximate)}
        detail={
          includesFuture
            ? `${total - stillScheduled} served so far · ${stillScheduled} still scheduled`
            : dates
        }
      />
      {credit !== total && (
        <Text
          testID="discharge-credit"
          size="small"
          weight="semibold"
          color="positive"
          className="-mt-4 pb-1 text-center"
        >
          {credit} days of estimated credit
        </Text>
      )}
      <OmittedDaysText report={report} />
    </>
  );
}

function SeaServiceReport({ params }: { params: RangeParams }) {
  const log = useAppState(selectServiceLog);
  const queryState = useServiceQuery(params);
  const { query } = queryState;
  const [isPanelOpen, setIsPanelOpen] = useState(query === null);
  const report = query && buildServiceReport(log, query);

  return (
    <Screen
      title="Discharge calculator"
      subtitle="Your own record of sea service"
      onBack={() => goBack('/')}
    >
      <ReviewBanner />
      <QueryPill
        summary={queryState.summary}
        isExpanded={isPanelOpen}
        onPress={() => setIsPanelOpen(!isPanelOpen || !query)}
      />
      {report ? (
        <ReportTotal report={report} range={query.range} showsDates={queryState.fields.isDefault} />
      ) : (
        <HeadlineFigure label="Days served" value="–" detail="Check the dates below." />
      )}
      {isPanelOpen && <QueryPanel state={queryState} onClose={() => setIsPanelOpen(false)} />}
      {report && <UnknownServiceBanner unknownRanges={report.unknownRanges} />}
      {report && <ServiceChart report={report} query={query} />}
      <ProgressSection />
      <RecordSections />
      {report && <ReportDetails report={report} />}
      <PaperworkSection query={query} />
    </Screen>
  );
}

export function SeaServiceScreen() {
  const params = { from: useRouteParam('from'), to: useRouteParam('to') };
  return <SeaServiceReport key={JSON.stringify(params)} params={params} />;
}
