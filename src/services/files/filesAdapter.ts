import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { FILE_TYPES, type FileExchange, type TextFile } from './fileExchange';
import { StorageError } from '../storage/repository';

const EXPORT_DIRECTORY = 'exports';
/** expo-print and expo-document-picker write to cache directories of their own. */
const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, 'Print', 'DocumentPicker'];
/** In points. */
const PAPER_SIZES = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
/** In points. iOS takes margins from this option; Android takes them from the `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** In UTF-8, per UTF-16 code unit. */
const MAX_BYTES_PER_CHARACTER = 3;

function getExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

/** Throws a StorageError if the write fails for lack of space. */
function writeExportFile({ baseName, extension, content }: TextFile): File {
  try {
    const file = getExportFile(`${baseName}.${extension}`);
    file.create({ overwrite: true });
    file.write(content);
    return file;
  } catch (error) {
    throw Paths.availableDiskSpace < content.length * MAX_BYTES_PER_CHARACTER
      ? new StorageError(error)
      : error;
  }
}

/** Android's share sheet does not report a cancel, so the file goes to a directory of the user's. */
async function saveToDirectory({ baseName, extension, content }: TextFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(`${baseName}.${extension}`, FILE_TYPES[extension].mimeType).write(content);
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED')
      return false;
    throw error;
  }
}

export const deviceFiles: FileExchange = {
  async saveFile(file) {
    if (Platform.OS === 'android') return saveToDirectory(file);
    const { action } = await Share.share({ url: writeExportFile(file).uri });
    return action === Share.sharedAction;
  },

  async shareFile(file) {
    await shareAsync(writeExportFile(file).uri, FILE_TYPES[file.extension]);
  },

  async sharePdf({ baseName, content, paperSize }) {
    const { uri } = await printToFileAsync({
      html: content.markup,
      margins: PAGE_MARGINS,
      // Android would otherwise apply the system's text size to the page.
      textZoom: 100,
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
