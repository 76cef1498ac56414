import type { RemoteTrack } from 'livekit-client';

export type DeviceKind = 'microphone' | 'camera';

export interface DeviceChoice {
  id: string;
  label: string;
}

/** What media needs that differs between a phone and a browser. */
export interface MediaPlatform {
  /** Present where the preview holds the camera by itself. Settles once it has let go. */
  previewClosed?: () => Promise<void>;
  /** A messenger's built-in browser can refuse without asking, and then no setting of the person's would help. */
  mayBeDeniedUnasked: boolean;
  canShareScreen: boolean;
  /** Present where the person starts the capture, outside the app. False if they didn't. */
  broadcastStarted?: (abandoned: () => boolean) => Promise<boolean>;
  /** For one capture. Keeps the meeting in front, where a browser would switch to what is shared. */
  captureController?: () => unknown;
  /** Frees what stopping a track leaves behind. */
  release?: (stopped: MediaStreamTrack) => void;
  wouldPrompt(kind: DeviceKind): Promise<boolean>;
  /** False if refused. A browser asks only when the device is opened. */
  permit(kind: DeviceKind): Promise<boolean>;
  /** The devices that a person may pick from, which on a phone is the system's business. */
  choices(kind: DeviceKind): Promise<DeviceChoice[]>;
  canFlip(): Promise<boolean>;
  /** Absent where an app can't open the settings, and must explain the steps. */
  openSettings?: () => void;
  /** Does on Pre-join what would otherwise delay the first connection. */
  warmUp(): void;
  /** Makes a remote audio track heard, and returns what stops it. */
  play(track: RemoteTrack): () => void;
}
