import { Platform } from 'react-native';
import { CaptionNotification } from './caption-notification';
import { FloatingCallView } from './floating-call-view';

/** Mounted once in a meeting. WebRTC has picture-in-picture on iOS only. */
export const FloatingCaptions = () => (Platform.OS === 'ios' ? <FloatingCallView /> : <CaptionNotification />);
