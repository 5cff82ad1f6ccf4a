import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { FILE_TYPES, type FileExchange } from './fileExchange';

const EXPORT_DIRECTORY = 'exports';
/** expo-print and expo-document-picker write to cache directories of their own. */
const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, 'Print', 'DocumentPicker'];
/** In points. */
const PAPER_SIZES = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
/** In points. iOS takes margins from this option; Android takes them from the `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function getExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export const deviceFiles: FileExchange = {
  async shareFile({ baseName, extension, content }) {
    const file = getExportFile(`${baseName}.${extension}`);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, FILE_TYPES[extension]);
  },

  async sharePdf({ baseName, content, paperSize }) {
    const { uri } = await printToFileAsync({
      html: content.markup,
      margins: PAGE_MARGINS,
      ...PAPER_SIZES[paperSize],
    });
    const file = getExportFile(`${baseName}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, FILE_TYPES.pdf);
  },

  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },

  async pickFile() {
    // Android may report a JSON file as application/octet-stream, so every type is selectable.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  deleteCachedFiles() {
    for (const name of CACHE_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
