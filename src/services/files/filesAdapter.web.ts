import { getDocumentAsync } from 'expo-document-picker';

import { FILE_TYPES, type FileExchange, type TextFile } from './fileExchange';

const objectUrls: string[] = [];
let printFrame: HTMLIFrameElement | undefined;

async function downloadFile({ baseName, extension, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: FILE_TYPES[extension].mimeType }));
  link.download = `${baseName}.${extension}`;
  link.click();
  objectUrls.push(link.href);
}

export const deviceFiles: FileExchange = {
  /** A browser does not report whether a download completes. */
  saveFile: (file) => downloadFile(file).then(() => true),
  shareFile: downloadFile,

  /** Prints from an iframe, because expo-print ignores its `html` option in a browser. */
  async sharePdf({ content }) {
    printFrame?.remove();
    const frame = document.createElement('iframe');
    frame.style.cssText = 'position:fixed;width:0;height:0;visibility:hidden';
    frame.srcdoc = content.markup;
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
    printFrame = frame;
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const { file, uri } = assets?.[0] ?? {};
    if (!file || !uri) return null;
    objectUrls.push(uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  deleteCachedFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
    printFrame?.remove();
  },
};
