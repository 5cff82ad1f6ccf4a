import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { getCareerRange } from '@/domain/seaService/quickRanges';
import { buildServiceReport } from '@/domain/seaService/report';
import { listVesselTotals } from '@/domain/seaService/vesselTotals';
import { buildWorksheets } from '@/domain/seaService/worksheet';
import { useAppState } from '@/store/AppProvider';
import { selectServiceLog, selectToday } from '@/store/selectors';

import { MissingParticulars } from './MissingParticulars';
import { PaperworkForm } from './PaperworkForm';
import { useRangeFields } from './useRangeFields';
import { useServiceExport } from './useServiceExport';
import { VesselChoiceField } from './VesselChoiceField';

export function WorksheetScreen() {
  const today = useAppState(selectToday);
  const log = useAppState(selectServiceLog);
  const { exportPdf } = useServiceExport();
  const [vesselId, setVesselId] = useState<string | null>(null);
  const rangeFields = useRangeFields(getCareerRange(log, today));
  const { range } = rangeFields;
  const filter = { vesselId, vesselName: '', today };
  const report = range && buildServiceReport(log, { ...filter, range });
  const totals = report ? listVesselTotals(report) : [];

  return (
    <PaperworkForm
      title="CG-719S worksheet"
      subtitle="Figures to copy. It is not the form."
      subjectFields={<VesselChoiceField value={vesselId} onChange={setVesselId} />}
      rangeFields={rangeFields}
      onExport={(request) =>
        exportPdf('cg-719s-worksheet', buildWorksheets, { ...request, ...filter })
      }
    >
      {report && totals.length === 0 && (
        <Banner message="There are no days served in those dates." />
      )}
      <MissingParticulars
        totals={totals}
        particulars={['officialNumber', 'tonnage', 'length', 'width', 'depth', 'propulsion']}
      />
    </PaperworkForm>
  );
}
