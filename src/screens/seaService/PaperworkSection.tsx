import { router } from 'expo-router';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import FileSignatureIcon from 'lucide-react-native/icons/file-pen-line';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FileTextIcon from 'lucide-react-native/icons/file-text';

import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { buildServiceDocument } from '@/domain/seaService/recordExport';
import type { ServiceQuery } from '@/domain/seaService/report';

import { useServiceExport } from './useServiceExport';

const BASE_NAME = 'sea-service-record';
const ROW_PROPS = { isCommand: true, tone: 'positive' } as const;

export function PaperworkSection({ query }: { query: ServiceQuery | null }) {
  const { exportPdf, exportCsv } = useServiceExport();
  return (
    <Section title="Paperwork">
      <RowGroup>
        <ListRow
          {...ROW_PROPS}
          icon={FileSignatureIcon}
          title="Draft a letter"
          subtitle="For the office to sign"
          onPress={() => router.navigate('/letter-draft')}
        />
        <ListRow
          {...ROW_PROPS}
          icon={ClipboardListIcon}
          title="CG-719S worksheet"
          subtitle="The form’s figures for each boat"
          onPress={() => router.navigate('/worksheet')}
        />
        {query && (
          <>
            <ListRow
              {...ROW_PROPS}
              icon={FileTextIcon}
              title="Export PDF"
              subtitle="This report, up to today"
              onPress={() => exportPdf(BASE_NAME, buildServiceDocument, query)}
            />
            <ListRow
              {...ROW_PROPS}
              icon={FileSpreadsheetIcon}
              title="Export CSV"
              subtitle="The same, for a spreadsheet"
              onPress={() => exportCsv(BASE_NAME, query)}
            />
          </>
        )}
      </RowGroup>
    </Section>
  );
}
