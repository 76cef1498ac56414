import type { RemoteTrack } from 'livekit-client';

export type DeviceKind = 'microphone' | 'camera';

export interface DeviceChoice {
  id: string;
  label: string;
}

/** What media needs that differs between a phone and a browser. */
export interface MediaPlatform {
  previewHoldsCamera: boolean;
  /** A messenger's built-in browser can refuse without asking, and then no setting of the person's would help. */
  mayBeDeniedUnasked: boolean;
  canShareScreen: boolean;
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
  startAudioSession(): Promise<void>;
  stopAudioSession(): Promise<void>;
  /** Makes a remote audio track heard, and returns what stops it. */
  play(track: RemoteTrack): () => void;
}
