import type { Export, Words } from '@mvm/protocol/transcript';
import { useTranslation } from 'react-i18next';
import { useChineseScript } from '@/features/captions/preferences';

/** What the server needs to write a file in this reader's words, script and time. */
export function useWording(): Omit<Export, 'kind'> {
  const { t, i18n } = useTranslation(['records', 'captions', 'chat', 'files', 'note']);
  const words = {
    transcript: t('kind.transcript'),
    chat: t('chat:pane.title'),
    note: t('note:note.title'),
    files: t('files:files.title'),
    someone: t('captions:captions.unknownSpeaker'),
    uncertain: t('captions:captions.uncertain'),
    corrected: t('captions:line.corrected'),
    untranslated: t('captions:captions.untranslated'),
    gap: t('captions:line.gap', { length: '{length}' }),
    people: t('saved.people'),
    nothing: t('saved.nothing'),
    unfinished: t('saved.unfinished'),
    machineMade: t('saved.machineMade'),
    untilLeaving: t('saved.untilLeaving'),
    filesApart: t('saved.filesApart'),
  } satisfies Words;
  return {
    locale: i18n.language,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    words,
    traditionalChinese: useChineseScript() === 'zh-Hant',
  };
}
