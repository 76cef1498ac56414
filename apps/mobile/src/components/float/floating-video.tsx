import { directionOfLanguage } from '@mvm/protocol';
import { useEffect, useRef, useState, type CSSProperties, type RefObject } from 'react';
import { useCall, useName } from '@/features/call/hooks/use-call';
import { useParagraphs } from '@/features/captions/hooks/use-paragraphs';
import { useRoll } from '@/features/captions/hooks/use-roll';
import { useViewerTag } from '@/features/captions/hooks/use-viewer';
import { useOfferFloat } from '@/features/float/use-float';
import { useFloatNotice } from '@/features/float/use-float-notice';
import { CANVAS, drawCaptions, endOfWords, ROW_EMS, ROWS } from './draw-captions';

/** Safari floats no video that isn't laid out. */
const UNSEEN: CSSProperties = { position: 'fixed', width: 1, height: 1, opacity: 0, pointerEvents: 'none' };

/** Draws as each change is rendered, since a page that is out of sight gets no frames and few timers. */
function Painter({ canvas }: { canvas: RefObject<HTMLCanvasElement | null> }): null {
  const language = useCall(({ captionLanguage }) => captionLanguage);
  const { blocks, top } = useRoll(language, ROW_EMS, ROWS);
  const shown = blocks
    .flatMap((block) => block.rows.map((words, index) => ({ ...block, words, number: block.top + index })))
    .filter(({ number }) => number >= top && number < top + ROWS);
  const [first] = shown;
  const name = useName(first?.speakerId);
  const isUnnamed = first?.speakerId && first.words[0]?.kind !== 'name';
  const awaited = useParagraphs(language).at(-1)?.tail ?? '';
  const foot = useFloatNotice() ?? endOfWords(awaited);
  const picture = {
    direction: directionOfLanguage(language),
    speaker: isUnnamed ? name : '',
    rows: shown.map(({ words }) => words),
    foot,
  };
  useEffect(() => {
    if (canvas.current) drawCaptions(canvas.current, picture);
  });
  return null;
}

/** For browsers that can float only a video: the captions are drawn on a canvas, which the video plays. */
export function FloatingVideo() {
  const canvas = useRef<HTMLCanvasElement>(null);
  const video = useRef<HTMLVideoElement>(null);
  const [isOn, setIsOn] = useState(false);

  // The video has its first frame beforehand, as a tap's permission doesn't last while it loads.
  useEffect(() => {
    const [source, player] = [canvas.current, video.current];
    if (!source || !player) return;
    const stream = source.captureStream();
    const listening = new AbortController();
    player.srcObject = stream;
    source.getContext('2d')?.fillRect(0, 0, CANVAS.width, CANVAS.height);
    player.addEventListener('enterpictureinpicture', () => setIsOn(true), listening);
    player.addEventListener('leavepictureinpicture', () => setIsOn(false), listening);
    return () => {
      listening.abort();
      if (document.pictureInPictureElement === player) void document.exitPictureInPicture();
      for (const track of stream.getTracks()) track.stop();
    };
  }, []);

  useOfferFloat({
    isOn,
    // Closing the floating video pauses it.
    setOn: (on) =>
      on
        ? Promise.all([video.current?.play(), video.current?.requestPictureInPicture()])
        : document.exitPictureInPicture(),
  });

  return (
    <div aria-hidden style={UNSEEN}>
      {/* Its language picks the shapes of Japanese and Chinese characters. */}
      <canvas ref={canvas} lang={useViewerTag()} {...CANVAS} style={UNSEEN} />
      <video ref={video} data-testid="floating-video" autoPlay muted playsInline style={UNSEEN} />
      {isOn && <Painter canvas={canvas} />}
    </div>
  );
}
