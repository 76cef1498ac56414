import { requireOptionalNativeModule } from 'expo';

/** `modules/background-time`, which only iOS has. */
const native = requireOptionalNativeModule<{ hold(): Promise<void>; release(): Promise<void> }>('BackgroundTime');

/** Sound starts again a little after the connection does, and until then nothing else keeps the app awake. */
const LINGER_MS = 5000;

let releasing: ReturnType<typeof setTimeout> | undefined;

/** iOS suspends an app in the background soon after its sound stops. Held, it grants about 30 s more. */
export async function holdBackgroundTime(held: boolean): Promise<void> {
  if (!native) return;
  clearTimeout(releasing);
  if (held) await native.hold();
  else releasing = setTimeout(() => void native.release(), LINGER_MS);
}
