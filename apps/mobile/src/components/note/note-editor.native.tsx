import type { DOMProps } from 'expo/dom';
import type { EditorProps } from '@/features/note/messages';
import EditorPage from './editor-page';

const WEB_VIEW: DOMProps = {
  // Expo would use a web view of its own in place of react-native-webview.
  useExpoDOMWebView: false,
  style: { flex: 1 },
  // The pane is clear of the system's bars already.
  contentInsetAdjustmentBehavior: 'never',
  // The style sheet has the person's text size already. Android alone would apply it a second time.
  textZoom: 100,
  hideKeyboardAccessoryView: true,
  // Lets a toolbar button give the focus back to the text.
  keyboardDisplayRequiresUserAction: false,
};

export function NoteEditor({ ref, onMessage }: EditorProps) {
  return <EditorPage ref={ref} onMessage={onMessage} dom={WEB_VIEW} />;
}
