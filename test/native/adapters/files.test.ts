import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { html } from '@/lib/html';
import { deviceFiles } from '@/services/files/filesAdapter';

// expo-file-system runs against the in-memory native mock that it ships.
jest.unmock('expo-file-system');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function writeCacheFile(directory, name, content) {
  const file = new File(Paths.cache, directory, name);
  file.parentDirectory.create({ idempotent: true });
  file.write(content);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('a second export under the same name shares the new content', async () => {
  await deviceFiles.shareFile({ baseName: 'backup', extension: 'json', content: 'first' });
  await deviceFiles.shareFile({ baseName: 'backup', extension: 'json', content: 'second' });
  expect(await getSharedFile().text()).toBe('second');
});

test('a PDF is shared under its own name', async () => {
  printToFileAsync.mockResolvedValue({ uri: writeCacheFile('Print', 'random.pdf', '%PDF').uri });
  await deviceFiles.sharePdf({ baseName: 'record', content: html`<p>Record</p>`, paperSize: 'a4' });
  expect(getSharedFile().name).toBe('record.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
});

test('a PDF ignores the system’s text size', async () => {
  printToFileAsync.mockResolvedValue({ uri: writeCacheFile('Print', 'random.pdf', '%PDF').uri });
  await deviceFiles.sharePdf({ baseName: 'record', content: html`<p>Record</p>`, paperSize: 'a4' });
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('a backup typed as octet-stream can be picked', async () => {
  const { uri } = writeCacheFile('DocumentPicker', 'backup', '{}');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, mimeType: 'application/octet-stream' }] });
  expect(await (await deviceFiles.pickFile()).readText()).toBe('{}');
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('cleanup deletes exported and picked files', async () => {
  const pickedFile = writeCacheFile('DocumentPicker', 'backup', '{}');
  await deviceFiles.shareFile({ baseName: 'backup', extension: 'json', content: '{}' });
  deviceFiles.deleteCachedFiles();
  expect([pickedFile.exists, getSharedFile().exists]).toEqual([false, false]);
});
