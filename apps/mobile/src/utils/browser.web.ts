export const USER_AGENT = navigator.userAgent;

export const hasWebRtc = (): boolean => typeof RTCPeerConnection === 'function';

/** Insecure pages and some messengers' built-in browsers have no `mediaDevices`. */
export const canCapture = (): boolean =>
  hasWebRtc() && 'mediaDevices' in navigator && typeof navigator.mediaDevices.getUserMedia === 'function';
