import { beforeEach } from '@jest/globals';

export type Permission = 'camera' | 'microphone';

/** All that lies beyond the native modules. A test sets the first group of fields, and reads the second. */
class Phone {
  languages = ['en-US'];
  online = true;
  /** The link that starts the app. */
  openingLink: string | null = null;
  /** Those that were answered. */
  permissions: Partial<Record<Permission, boolean>> = {};
  allowsWhenAsked = true;
  canShare = true;
  /** What the person chooses in Android's date and time dialogs. */
  pickedTime = 0;

  readonly keychain = new Map<string, string>();
  readonly keptAwakeBy = new Set<string>();
  /** What WebRTC is capturing, by track id. */
  readonly captures = new Map<string, 'audio' | 'video'>();
  /** The tracks whose threads and graphics contexts WebRTC holds, stopped or not. */
  readonly unreleasedTracks = new Set<string>();
  readonly sharedMessages: { message: string; subject: string }[] = [];
  readonly sharedFiles: { uri: string; mimeType: string }[] = [];
  readonly announcements: string[] = [];
  clipboard = '';
  holdsSound = false;
  runsForegroundService = false;
  soundOutput: string | undefined;
  showsSettings = false;
  /** The address of the media server that was last dialled. */
  mediaServer: string | undefined;

  ask(permission: Permission): boolean {
    return (this.permissions[permission] ??= this.allowsWhenAsked);
  }
}

export let phone = new Phone();

beforeEach(() => void (phone = new Phone()));
