import { EventEmitter } from 'node:events';

/** A phone in memory, behind the native libraries. Its refusals are those that their source shows. */
export class Phone {
  os: 'android' | 'ios' = 'android';
  appState = 'active';
  network = { type: 'WIFI', isConnected: true };
  granted = new Set<string>();
  permissionRequests = 0;
  inTelephoneCall = false;
  soundSessions = 0;
  soundStarts = 0;
  output = 'automatic';
  /** The foreground service's types, while it runs. */
  service: number[] | undefined;
  timersRun = false;
  backgroundTime = false;
  camerasOpen = 0;
  screens: { stopped: boolean; released: boolean }[] = [];
  files = new Set<string>();
  readonly events = new EventEmitter();

  moveApp(state: 'active' | 'inactive' | 'background') {
    this.appState = state;
    this.events.emit('appState', state);
  }

  moveNetwork(type: string) {
    this.network = { type, isConnected: type !== 'NONE' };
    this.events.emit('network', this.network);
  }

  private listen(name: string, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  /** Stand-ins by package name. */
  libraries() {
    const { os } = this;
    const AppState = Object.defineProperty(
      { addEventListener: (_, listener) => this.listen('appState', listener) },
      'currentState',
      { get: () => this.appState },
    );
    const time = { hold: async () => (this.backgroundTime = true), release: async () => (this.backgroundTime = false) };
    return {
      'react-native': { Platform: { OS: os }, AppState },
      expo: { requireOptionalNativeModule: () => (os === 'ios' ? time : null) },
      'expo-linking': { openSettings: async () => undefined },
      'expo-network': {
        getNetworkStateAsync: async () => this.network,
        addNetworkStateListener: (listener) => this.listen('network', listener),
      },
      'expo-camera': { Camera: { ...this.permission('Camera'), ...this.permission('Microphone') } },
      'expo-file-system': this.fileSystem(),
      'react-native-notify-kit': this.notifyKit(),
      '@livekit/react-native': { registerGlobals() {}, AndroidAudioTypePresets: {}, AudioSession: this.audioSession() },
    };
  }

  /** Stand-ins for livekit-client's captures. */
  captures() {
    const track = (onOpen = () => 0, onClose = () => 0) => {
      let open = false;
      const start = async () => void (open || ((open = true), onOpen()));
      const stop = async () => void (open && ((open = false), onClose()));
      void start();
      return Object.assign(new EventEmitter(), { mute: stop, unmute: start, stop, mediaStreamTrack: { release() {} } });
    };
    return {
      createLocalAudioTrack: async () => track(),
      createLocalVideoTrack: async () =>
        track(
          () => this.camerasOpen++,
          () => this.camerasOpen--,
        ),
      createLocalScreenTracks: async () => {
        const screen = { stopped: false, released: false };
        this.screens.push(screen);
        const mediaStreamTrack = { release: () => (screen.released = true) };
        return [Object.assign(new EventEmitter(), { stop: () => (screen.stopped = true), mediaStreamTrack })];
      },
    };
  }

  private permission(name: string) {
    const get = async () => ({ granted: this.granted.has(name), canAskAgain: true });
    const request = () => (this.permissionRequests++, this.granted.add(name), get());
    return { [`get${name}PermissionsAsync`]: get, [`request${name}PermissionsAsync`]: request };
  }

  private fileSystem() {
    const { files } = this;
    class File {
      path: string;
      constructor(...parts: string[]) {
        this.path = parts.join('/');
      }
      get exists() {
        return files.has(this.path);
      }
      delete() {
        files.delete(this.path);
      }
    }
    return { File, Paths: { appleSharedContainers: { group: 'group' } } };
  }

  private notifyKit() {
    let task;
    const notifee = {
      registerForegroundService: (runner) => (task = runner),
      onBackgroundEvent() {},
      createChannel: async ({ id }) => id,
      displayNotification: async ({ android: { foregroundServiceTypes: types } }) => {
        if (this.appState !== 'active') throw new Error('ForegroundServiceStartNotAllowedException');
        if (types.includes(128) && !this.granted.has('Microphone')) throw new Error('SecurityException');
        if (!this.service) {
          this.timersRun = true;
          void task().then(() => (this.timersRun = false));
        }
        this.service = types;
      },
      stopForegroundService: async () => (this.service = undefined),
    };
    return {
      default: notifee,
      AndroidCategory: { CALL: 'call' },
      AndroidImportance: { LOW: 2 },
      AndroidForegroundServiceType: {
        FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: 2,
        FOREGROUND_SERVICE_TYPE_MICROPHONE: 128,
      },
    };
  }

  private audioSession() {
    const android = this.os === 'android';
    const stop = () => {
      this.soundSessions--;
      this.output = 'automatic';
    };
    return {
      configureAudio: async () => undefined,
      startAudioSession: async () => {
        if (this.inTelephoneCall) throw new Error('Error activating audio session');
        if (android && this.soundSessions > 0) return;
        this.soundSessions++;
        this.soundStarts++;
      },
      stopAudioSession: async () => void (android ? setTimeout(stop, 60) : stop()),
      getAudioOutputs: async () => {
        if (!android) return ['default', 'force_speaker'];
        return this.soundSessions > 0 ? ['speaker', 'earpiece'] : [];
      },
      selectAudioOutput: async (output) => (this.output = output),
    };
  }
}
