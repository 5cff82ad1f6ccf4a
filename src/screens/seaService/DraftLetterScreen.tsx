import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { TextField } from '@/components/ui/TextField';
import { ValueLine } from '@/components/ui/ValueLine';
import { buildDraftLetter, buildJobService } from '@/domain/seaService/draftLetter';
import { findJobServiceRange, findUndocumentedRange } from '@/domain/seaService/letterSuggestion';
import { useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog, selectToday } from '@/store/selectors';

import { MissingParticulars } from './MissingParticulars';
import { OmittedDaysText } from './OmittedDaysText';
import { PaperworkForm } from './PaperworkForm';
import { useRangeFields } from './useRangeFields';
import { useServiceExport } from './useServiceExport';

function DraftSummary({ service }: { service: ReturnType<typeof buildJobService> }) {
  const { formatRange } = useAppState(selectFormatters);
  if (!service) return <Banner message="This job has no days served in those dates." />;
  const { range, report, totals } = service;
  return (
    <>
      <Card>
        <ValueLine
          label="Days in the letter"
          detail={formatRange(range)}
          value={String(report.total)}
        />
        <OmittedDaysText report={report} />
      </Card>
      <MissingParticulars
        totals={totals}
        particulars={['officialNumber', 'tonnage', 'horsepower', 'propulsion']}
      />
    </>
  );
}

export function DraftLetterScreen() {
  const today = useAppState(selectToday);
  const log = useAppState(selectServiceLog);
  const { exportPdf } = useServiceExport();
  const [chosenJobId, setChosenJobId] = useState(useRouteParam('job'));
  const [typedCompany, setTypedCompany] = useState<string>();

  const jobs = log.schedule.jobs
    .map(({ job }) => job)
    .filter(({ id }) => findJobServiceRange(log, id, today));
  const job = jobs.find(({ id }) => id === chosenJobId) ?? jobs.at(-1);
  const jobId = job?.id;
  const company = typedCompany ?? job?.name ?? '';
  const defaultRange =
    findUndocumentedRange(log, jobId, today) ?? findJobServiceRange(log, jobId, today);
  const rangeFields = useRangeFields(defaultRange ?? { from: today, to: today });
  const { range } = rangeFields;

  function chooseJob(id: string) {
    setChosenJobId(id);
    setTypedCompany(undefined);
    rangeFields.resetRange();
  }

  const subjectFields = (
    <>
      {jobs.length > 1 && (
        <ChoiceField
          isList
          label="Job"
          options={jobs.map(({ id, name }, index) => ({
            value: id,
            label: name ?? `Job ${index + 1}`,
          }))}
          value={jobId}
          onChange={chooseJob}
        />
      )}
      <TextField
        label="Company"
        autoCapitalize="words"
        value={company}
        onChangeText={setTypedCompany}
      />
    </>
  );
  return (
    <PaperworkForm
      title="Draft a letter"
      subtitle="For the office to check and sign"
      subjectFields={subjectFields}
      rangeFields={rangeFields}
      onExport={(request) =>
        exportPdf('sea-service-letter', buildDraftLetter, { ...request, jobId, company, today })
      }
    >
      {range && <DraftSummary service={buildJobService(log, { jobId, range, today })} />}
    </PaperworkForm>
  );
}
