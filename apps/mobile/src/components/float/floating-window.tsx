import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { useSharing } from '@/features/call/hooks/use-call';
import { useOfferFloat } from '@/features/float/use-float';
import { useFontScale } from '@/hooks';
import { FloatingText } from './floating-text';

/** Document Picture-in-Picture, which TypeScript's library has yet to learn. */
interface Opener {
  requestWindow(size: { width: number; height: number }): Promise<Window>;
}

declare global {
  interface Window {
    documentPictureInPicture?: Opener;
  }
}

/** Four rows of the smallest type. Browsers remember the size and place that the person gives it. */
const FIRST_SIZE = { width: 640, height: 150 };
const LEAST_FONT_SIZE = 22;
/** A window that is made larger gets larger type, as long as about this many rows and letters fit. */
const EMS = { across: 28, down: 6 };

/** The new window starts blank. react-native-web adds its rules one by one, so no element holds them to be cloned. */
function furnish({ document: blank }: Window): void {
  const rules = [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules].map(({ cssText }) => cssText));
  blank.head.appendChild(blank.createElement('style')).textContent = rules.join('\n');
  document.fonts.forEach((face) => face.family === 'Inter' && blank.fonts.add(face));
  blank.title = document.title;
  blank.documentElement.lang = document.documentElement.lang;
}

/** Captions in a window that stays over all others. */
export function FloatingWindow({ opener }: { opener: Opener }) {
  const [floating, setFloating] = useState<Window>();
  const [size, setSize] = useState(FIRST_SIZE);
  const fontScale = useFontScale();
  const sharing = useSharing();

  async function open() {
    const opened = await opener.requestWindow({ ...FIRST_SIZE, height: FIRST_SIZE.height * Math.max(1, fontScale) });
    const measure = () => setSize({ width: opened.innerWidth, height: opened.innerHeight });
    furnish(opened);
    measure();
    opened.addEventListener('resize', measure);
    opened.addEventListener('pagehide', () => setFloating((last) => (last === opened ? undefined : last)));
    setFloating(opened);
  }

  useOfferFloat({ isOn: floating !== undefined, setOn: (on) => (on ? open() : Promise.resolve(floating?.close())) });
  useEffect(() => () => floating?.close(), [floating]);

  // For a presenter who passed the offer by: when she turns to another tab, Chrome asks whether to float by itself.
  const openUnasked = useEffectEvent(() => void open().catch(() => undefined));
  useEffect(() => {
    if (!sharing) return;
    const handle = (handler: (() => void) | null) =>
      navigator.mediaSession.setActionHandler('enterpictureinpicture' as MediaSessionAction, handler);
    try {
      handle(() => openUnasked());
      return () => handle(null);
    } catch {
      // The browser doesn't know this action.
    }
  }, [sharing]);

  const fontSize = Math.max(LEAST_FONT_SIZE * fontScale, Math.min(size.width / EMS.across, size.height / EMS.down));
  return floating && createPortal(<FloatingText size={size} fontSize={Math.round(fontSize)} />, floating.document.body);
}
