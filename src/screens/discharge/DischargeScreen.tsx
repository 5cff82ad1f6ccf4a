import { MissingScheduleBanner } from '@/components/MissingScheduleBanner';
import { ReviewBanner } from '@/components/ReviewBanner';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { DayRange } from '@/domain/dates';
import { buildServiceReport, type ServiceReport } from '@/domain/seaService/report';
import { goBack, openRecord, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog, selectToday } from '@/store/selectors';

import { ProgressSection } from './ProgressSection';
import { QueryFields } from './QueryFields';
import { RecordSections } from './RecordSections';
import { ReportDetails } from './ReportDetails';
import { useServiceQuery, type RangeParams } from './useServiceQuery';

const ADD_ADJUSTMENT_ACTION = { label: 'Add those days', onPress: () => openRecord('adjustment') };

function ReportTotal({ report, range }: { report: ServiceReport; range: DayRange }) {
  const { formatRange } = useAppState(selectFormatters);
  const { total, stillScheduled, credit } = report;
  const includesFuture = range.to > useAppState(selectToday);
  return (
    <>
      <HeadlineFigure
        testID="discharge-total"
        label={includesFuture ? 'Days served and scheduled' : 'Days served'}
        value={String(total)}
        detail={
          includesFuture
            ? `${total - stillScheduled} served so far · ${stillScheduled} still scheduled`
            : formatRange(range)
        }
      />
      {credit !== total && (
        <Text
          testID="discharge-credit"
          size="small"
          weight="semibold"
          color="positive"
          className="-mt-4 pb-2 text-center"
        >
          {credit} days of estimated credit
        </Text>
      )}
    </>
  );
}

function DischargeCalculator({ params }: { params: RangeParams }) {
  const today = useAppState(selectToday);
  const log = useAppState(selectServiceLog);
  const queryState = useServiceQuery(params);
  const { range, vesselName } = queryState;
  const query = range && { range, vesselName, today };
  const report = query && buildServiceReport(log, query);

  return (
    <Screen
      title="Discharge calculator"
      subtitle="Your own record of sea service"
      onBack={() => goBack('/')}
    >
      <ReviewBanner />
      {report ? (
        <ReportTotal report={report} range={query.range} />
      ) : (
        <HeadlineFigure label="Days served" value="–" detail="Check the dates below." />
      )}
      <QueryFields query={queryState} />
      {range && (
        <MissingScheduleBanner
          firstDay={range.from}
          consequence="earlier days aren’t counted."
          otherActions={[ADD_ADJUSTMENT_ACTION]}
        />
      )}
      {report && <ReportDetails report={report} query={query} />}
      <RecordSections />
      <ProgressSection />
    </Screen>
  );
}

export function DischargeScreen() {
  const params = { from: useRouteParam('from'), to: useRouteParam('to') };
  return <DischargeCalculator key={JSON.stringify(params)} params={params} />;
}
