import { PDF_VIEWER_PATH } from '@mvm/protocol';
import { useRef } from 'react';
import { WebView } from 'react-native-webview';
import { usePdfViewer } from '@/features/files/hooks/use-pdf-viewer';
import { pathOf } from '@/services/api/client';
import type { StageFileProps } from './stage-file.types';

/**
 * The page fetches the file itself, since 25 MB of text sent into a web view would stall the call. Scrolling and
 * pinching are the web view's own.
 */
export function StagePdf({ access: { server, meetingId: id, token }, file, page, onOutcome }: StageFileProps) {
  const view = useRef<WebView>(null);
  // The web view's own postMessage names no origin, and reaches a different target on each platform.
  const post = (message: string) =>
    view.current?.injectJavaScript(`postMessage(${JSON.stringify(message)}, ${JSON.stringify(server)}); true;`);
  const receive = usePdfViewer({ url: pathOf('openFile', { id, fileId: file.id }), token, page }, post, onOutcome);
  const fail = () => onOutcome({ status: 'failed', reason: 'unreachable' });

  return (
    <WebView
      ref={view}
      accessibilityLabel={file.name}
      source={{ uri: server + PDF_VIEWER_PATH }}
      bounces={false}
      style={{ backgroundColor: 'transparent' }}
      onMessage={({ nativeEvent }) => receive(nativeEvent.data)}
      onError={fail}
      onHttpError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={() => view.current?.reload()}
    />
  );
}
