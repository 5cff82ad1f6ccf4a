import type { FileExchange, PdfDocument, TextFile } from '@/services/files/fileExchange';

interface FakeFiles extends FileExchange {
  cachedFiles: (TextFile | PdfDocument)[];
  sharedTexts: string[];
  /** The content of the file that the picker returns. Null simulates a cancel. */
  pickedText: string | null;
  /** False simulates a cancelled save. */
  completesSave: boolean;
}

export function createFakeFiles(): FakeFiles {
  const fake: FakeFiles = {
    cachedFiles: [],
    sharedTexts: [],
    pickedText: null,
    completesSave: true,
    async saveFile(file) {
      fake.cachedFiles.push(file);
      return fake.completesSave;
    },
    shareFile: async (file) => void fake.cachedFiles.push(file),
    sharePdf: async (document) => void fake.cachedFiles.push(document),
    async shareText(text) {
      fake.sharedTexts.push(text);
      return 'shared';
    },
    async pickFile() {
      const text = fake.pickedText;
      return text === null ? null : { byteCount: text.length, readText: async () => text };
    },
    deleteCachedFiles() {
      fake.cachedFiles = [];
    },
  };
  return fake;
}
