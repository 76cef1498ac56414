import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/components/ui';
import { i18n } from '@/config/i18n';
import { isBuiltInBrowser } from '@/features/joining/other-apps';
import { USER_AGENT } from '@/utils/browser';
import { saveFile } from '@/utils/save-file';
import type { TextFile } from '@/utils/text-file';

/** For text that has no address on the server. A messenger's browser would drop the file unseen, so there it is copied. */
export async function saveOwnText(file: TextFile, afterSaving?: string): Promise<void> {
  if (isBuiltInBrowser(USER_AGENT)) {
    const copied = await setStringAsync(file.text).catch(() => false);
    showToast(i18n.t(copied ? 'records:help.textCopied' : 'records:help.notCopied'));
    return;
  }
  await saveFile(file);
  if (afterSaving) showToast(afterSaving);
}
