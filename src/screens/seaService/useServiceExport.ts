import type { Formatters } from '@/domain/formatting';
import { buildServiceCsv } from '@/domain/seaService/recordExport';
import type { ServiceQuery } from '@/domain/seaService/report';
import type { ServiceLog } from '@/domain/seaService/serviceLog';
import { useFileTask } from '@/hooks/useFileTask';
import type { SafeHtml } from '@/lib/html';
import { useAppStore } from '@/store/AppProvider';
import { selectFormatters, selectPaperSize, selectServiceLog } from '@/store/selectors';

type DocumentBuilder<Request> = (
  log: ServiceLog,
  request: Request,
  formatters: Formatters,
) => SafeHtml;

/** Returns the exports of sea service. They share one runner, so only one share sheet opens. */
export function useServiceExport() {
  const store = useAppStore();
  const runFileTask = useFileTask();

  function exportPdf<Request>(
    baseName: string,
    buildDocument: DocumentBuilder<Request>,
    request: Request,
  ) {
    return runFileTask((files) => {
      const state = store.getState();
      const content = buildDocument(selectServiceLog(state), request, selectFormatters(state));
      return files.sharePdf({ baseName, content, paperSize: selectPaperSize(state) });
    });
  }

  function exportCsv(baseName: string, query: ServiceQuery) {
    return runFileTask((files) => {
      const content = buildServiceCsv(selectServiceLog(store.getState()), query);
      return files.shareFile({ baseName, extension: 'csv', content });
    });
  }

  return { exportPdf, exportCsv };
}
