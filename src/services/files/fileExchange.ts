import type { SafeHtml } from '@/lib/html';

export const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export interface TextFile {
  baseName: string;
  extension: 'json' | 'csv' | 'ics';
  content: string;
}

export interface PdfDocument {
  baseName: string;
  content: SafeHtml;
  paperSize: 'letter' | 'a4';
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

/** The only route by which data enters or leaves the app. Sharing also resolves on cancel. */
export interface FileExchange {
  /** Resolves to true once the file has left the app, or to false if the user cancels. */
  saveFile(file: TextFile): Promise<boolean>;
  shareFile(file: TextFile): Promise<void>;
  sharePdf(document: PdfDocument): Promise<void>;
  shareText(text: string): Promise<'shared' | 'copied'>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the cached copies of shared and picked files. */
  deleteCachedFiles(): void;
}
