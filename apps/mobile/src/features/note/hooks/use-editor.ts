import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useFontScale, useTheme } from '@/hooks';
import { editorStyle } from '../editor-style';
import type { Command, EditorHandle, FromEditor, ToolbarState } from '../messages';

/** Joins an editor on the screen to the call's note. */
export function useEditor(editable: boolean) {
  const { t, i18n } = useTranslation(['note', 'app']);
  const { note } = useCallSession();
  const css = editorStyle(useTheme().colors, useFontScale());
  const handle = useRef<EditorHandle>(null);
  // More than once if a phone reloads its web view.
  const [starts, setStarts] = useState(0);
  const [toolbar, setToolbar] = useState<ToolbarState>({ active: [], canUndo: false });
  const { language } = i18n;

  useEffect(() => {
    if (starts === 0) return;
    const placeholder = t(editable ? 'note.placeholder' : 'note.empty');
    const look = { editable, label: t('note.title'), placeholder, language, css };
    handle.current?.deliver({ type: 'look', look });
  }, [starts, editable, css, language, t]);

  useEffect(
    () => (starts > 0 ? note.attach((message) => handle.current?.deliver(message)) : undefined),
    [starts, note],
  );

  const onMessage = useCallback(
    (message: FromEditor) => {
      switch (message.type) {
        case 'ready':
          setStarts((count) => count + 1);
          break;
        case 'edit':
          note.edit(message);
          break;
        case 'toolbar':
          setToolbar(message.toolbar);
          break;
        case 'refused':
          showToast(t(`app:error.${message.problem}`));
          break;
      }
    },
    [note, t],
  );

  const run = (command: Command) => handle.current?.deliver({ type: 'command', command });
  return { handle, onMessage, toolbar, run };
}
