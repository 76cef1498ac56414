import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useCall, useName } from '@/features/call/hooks/use-call';
import { useIsRecent } from '@/features/note/hooks/use-is-recent';
import { useNote } from '@/features/note/hooks/use-note';
import { useTheme } from '@/hooks';
import { dateLocale } from '@/utils/date-locale';

const JUST_NOW_MS = 60_000;
const NOTICE_MS = 6000;
/** Longer than a save takes on a slow link, so that the line doesn't flicker with each keystroke. */
const SLOW_SAVE_MS = 1500;

/** Below the text, so that a line which comes and goes never moves what someone is typing. */
export function NoteStatus() {
  const { t, i18n } = useTranslation(['note', 'app']);
  const { colors } = useTheme();
  const edited = useNote((state) => state.edited);
  const isSaved = useNote((state) => state.isSaved);
  const rebasedAtMs = useNote((state) => state.rebasedAtMs);
  const waitingSinceMs = useNote((state) => (state.refusal ? undefined : state.waitingSinceMs));
  const isOffline = useCall(({ links }) => links.events !== 'up');
  const name = useName(edited?.participantId);
  const isJustNow = useIsRecent(edited?.atMs, JUST_NOW_MS);
  const wasRebased = useIsRecent(rebasedAtMs, NOTICE_MS);
  const isSlow = !useIsRecent(waitingSinceMs, SLOW_SAVE_MS) && waitingSinceMs !== undefined;

  function status(): string {
    if (isOffline && !isSaved) return t('note.unsaved');
    if (isSlow) return t('note.saving');
    if (!edited) return t('note.savesItself');
    if (isJustNow) return t('note.editedJustNow', { name });
    return t('note.editedAt', {
      name,
      time: new Date(edited.atMs).toLocaleTimeString(dateLocale(i18n.language), { timeStyle: 'short' }),
    });
  }

  return (
    <View className="border-t px-4 py-2.5" style={{ borderColor: colors.border }}>
      <View role="status" aria-live="polite">
        {wasRebased && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="sync-outline" size={14} color="primary" />
            <Text variant="note" color="primary" className="shrink">
              {t('app:error.note_outdated')}
            </Text>
          </View>
        )}
      </View>
      <Text variant="note" color="muted" numberOfLines={2}>
        {status()}
      </Text>
    </View>
  );
}
