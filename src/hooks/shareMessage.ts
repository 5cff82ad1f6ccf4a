import { showToast } from '@/components/ui/Toast';
import type { FileExchange } from '@/services/files/fileExchange';

/** Opens the share sheet with `text`. A browser copies it instead, and a toast says so. */
export async function shareMessage(files: FileExchange, text: string): Promise<void> {
  const outcome = await files.shareText(text);
  if (outcome === 'copied') showToast({ message: 'Copied. Paste it into a message.' });
}
