'use dom';

import { type DOMImperativeFactory, type DOMProps, useDOMImperativeHandle } from 'expo/dom';
import { type Ref, useEffect, useEffectEvent, useRef } from 'react';
import '@/config/fonts';
import { type MountedEditor, mountEditor } from '@/features/note/editor/mount';
import type { EditorHandle, EditorProps } from '@/features/note/messages';

/** The page in a phone's web view. Expo bundles it into the app, and carries its calls across as JSON. */
export default function EditorPage({ ref, onMessage }: EditorProps & { dom: DOMProps }) {
  const element = useRef<HTMLDivElement>(null);
  const editor = useRef<MountedEditor>(undefined);
  const post = useEffectEvent(onMessage);

  const handle: EditorHandle = { deliver: (message) => editor.current?.deliver(message) };
  // Expo's type has a method take any JSON. Ours takes only some.
  useDOMImperativeHandle(ref as Ref<DOMImperativeFactory>, () => handle as unknown as DOMImperativeFactory, []);

  useEffect(() => {
    if (!element.current) return;
    const mounted = mountEditor(element.current, post);
    editor.current = mounted;
    post({ type: 'ready' });
    return () => mounted.unmount();
  }, []);

  return <div ref={element} style={{ position: 'fixed', inset: 0, overflowY: 'auto' }} />;
}
