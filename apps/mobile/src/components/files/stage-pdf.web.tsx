import { PDF_VIEWER_PATH } from '@mvm/protocol';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useLocalCopy } from '@/features/files/hooks/use-local-copy';
import { usePdfViewer } from '@/features/files/hooks/use-pdf-viewer';
import type { StageFileProps } from './stage-file.types';
import { Zoomable } from './zoomable';

/** A frame whose colour scheme differs from its page's gets an opaque ground. */
const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0, colorScheme: 'light' } as const;

function Viewer({ url, file, page, onOutcome }: StageFileProps & { url: string }) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [aspect, setAspect] = useState<number>();
  const post = (message: string) => frame.current?.contentWindow?.postMessage(message, location.origin);
  const receive = useEffectEvent(usePdfViewer({ url, page }, post, onOutcome));

  useEffect(() => {
    const listen = ({ source, data }: MessageEvent<string>) => {
      if (source !== frame.current?.contentWindow) return;
      receive(data);
      const drawing = frame.current.contentDocument?.querySelector('canvas');
      if (drawing) setAspect(drawing.width / drawing.height);
    };
    addEventListener('message', listen);
    return () => removeEventListener('message', listen);
  }, []);

  // A frame has no error event, so the page marks itself once its script has run.
  const checkLoaded = () => {
    if (!frame.current?.contentDocument?.querySelector('[data-ready]'))
      onOutcome({ status: 'failed', reason: 'unreachable' });
  };
  return (
    <Zoomable label={file.name} aspect={aspect} page={page}>
      <iframe ref={frame} title={file.name} src={PDF_VIEWER_PATH} style={FRAME_STYLE} onLoad={checkLoaded} />
    </Zoomable>
  );
}

export function StagePdf(props: StageFileProps) {
  const url = useLocalCopy(props.access, props.file, props.onOutcome);
  return url ? <Viewer {...props} url={url} /> : null;
}
