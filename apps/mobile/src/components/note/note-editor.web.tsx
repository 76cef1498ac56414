import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { MountedEditor } from '@/features/note/editor/mount';
import type { EditorProps } from '@/features/note/messages';

export function NoteEditor({ ref, onMessage }: EditorProps) {
  const element = useRef<HTMLDivElement>(null);
  const editor = useRef<MountedEditor>(undefined);
  const post = useEffectEvent(onMessage);

  useImperativeHandle(ref, () => ({ deliver: (message) => editor.current?.deliver(message) }), []);

  useEffect(() => {
    let isOpen = true;
    // A note that has loaded has fetched this already.
    void import('@/features/note/prosemirror.web').then(({ mountEditor }) => {
      if (!isOpen || !element.current) return;
      editor.current = mountEditor(element.current, post);
      post({ type: 'ready' });
    });
    return () => {
      isOpen = false;
      editor.current?.unmount();
      editor.current = undefined;
    };
  }, []);

  return <div ref={element} style={{ flex: '1 1 0', minHeight: 0, overflowY: 'auto' }} />;
}
