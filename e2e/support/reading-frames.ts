import type { Page } from '@playwright/test';

/** A word, or one letter of Chinese or Japanese. */
export const WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]|[^\s\p{P}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]+/gu;

export interface ShownWord {
  /** Its line's id, its letters, and which of its like it is in the line. */
  key: string;
  x: number;
  /** From the top of all that scrolls. */
  y: number;
  /** Its paragraph up to its own end. If that changes, the word may move. */
  upTo: string;
}

export interface Frame {
  /** On `Date.now()`. */
  at: number;
  /** Those that are whole in view. */
  words: ShownWord[];
  /** Rows that stand still with a part out of view. */
  cutRows: number;
  /** All the rows have changed place since the last frame, other than by the smooth scroll. */
  jumped: boolean;
}

/** Runs in the page, and sees only what is drawn. A frame in which nothing changed is left out. */
function watch(pattern: string) {
  const frames: Frame[] = [];
  const byId = (id: string, within: ParentNode = document) => [...within.querySelectorAll(`[data-testid="${id}"]`)];
  let last = { look: '', place: '', content: null as Element | null };

  const paragraphs = new Map<number, HTMLElement>();

  /** A line may have begun in a paragraph that has just left the page, so the last few of those count too. */
  function paragraphsUpTo(view: Element): HTMLElement[] {
    const drawn = byId('caption-paragraph', view) as HTMLElement[];
    const topOf = ({ style }: HTMLElement) => parseFloat(style.top);
    for (const paragraph of drawn) paragraphs.set(topOf(paragraph), paragraph);
    const gone = [...paragraphs.values()].filter((paragraph) => topOf(paragraph) < Math.min(...drawn.map(topOf)));
    return [...gone.sort((a, b) => topOf(a) - topOf(b)).slice(-6), ...drawn];
  }

  /** A word that is longer than a row goes on in the next, so words are found in whole lines. */
  function wordsOfLines(within: HTMLElement[]) {
    const texts = new Map<string, string>();
    const runs = within.flatMap((paragraph) => [...paragraph.querySelectorAll<HTMLElement>('[data-line]')]);
    for (const { dataset, textContent } of runs) {
      texts.set(dataset.line ?? '', (texts.get(dataset.line ?? '') ?? '') + textContent);
    }
    return [...texts].flatMap(([line, text]) => {
      const found = [...text.toLowerCase().matchAll(new RegExp(pattern, 'gu'))];
      return found.map(({ 0: word, index }, place) => {
        const count = found.slice(0, place + 1).filter(([other]) => other === word).length;
        // Whatever may not begin a row goes with the word before it.
        const bound = /^(?:[\p{P}ー々ぁぃぅぇぉっゃゅょァィゥェォッャュョ]+[a-z\d]*)*/iu.exec(
          text.slice(index + word.length),
        );
        return { line, index, key: `${line} ${word} ${count}`, text: word + (bound?.[0] ?? '') };
      });
    });
  }

  function wordsIn(view: Element, box: DOMRect, contentTop: number): ShownWord[] {
    const within = paragraphsUpTo(view);
    const all = wordsOfLines(within);
    const passed = new Map<string | undefined, number>();
    return within.flatMap((paragraph) => {
      let before = '';
      return [...paragraph.querySelectorAll<HTMLElement>('span')].flatMap((run) => {
        const [start, upToRun, row] = [
          passed.get(run.dataset.line) ?? 0,
          before,
          run.parentElement?.getBoundingClientRect(),
        ];
        const end = start + run.textContent.length;
        passed.set(run.dataset.line, end);
        before += run.textContent;
        if (!row || !run.isConnected || row.top < box.top - 1 || row.bottom > box.bottom + 1) return [];
        const own = all.filter(({ line, index }) => line === run.dataset.line && index >= start && index < end);
        return own.map(({ key, index, text }) => {
          const range = new Range();
          range.setStart(run.firstChild ?? run, index - start);
          range.setEnd(run.firstChild ?? run, index - start + 1);
          const { x, y } = range.getBoundingClientRect();
          return { key, x, y: y - contentTop, upTo: upToRun + run.textContent.slice(0, index - start) + text };
        });
      });
    });
  }

  function look() {
    requestAnimationFrame(look);
    const [strip] = byId('caption-strip');
    const [view] = strip ? byId('caption-rows', strip) : [];
    const content = view?.firstElementChild;
    if (!strip || !view || !content) return;
    const [box, outer] = [view.getBoundingClientRect(), strip.getBoundingClientRect()];
    const contentTop = content.getBoundingClientRect().top;
    const isScrolling = content.getAnimations().length > 0;
    const place = JSON.stringify(box);
    const now = `${place} ${contentTop} ${isScrolling} ${content.textContent}`;
    if (now === last.look) return;

    const [top, bottom] = [Math.max(box.top, outer.top, 0), Math.min(box.bottom, outer.bottom, innerHeight)];
    const cut = byId('caption-row', view).filter((row) => {
      const edges = row.getBoundingClientRect();
      const inView = Math.min(edges.bottom, bottom) - Math.max(edges.top, top);
      const runsOver = (row.lastElementChild?.getBoundingClientRect().right ?? 0) > box.right;
      return inView > 1 && (inView < edges.height - 1 || runsOver);
    });
    const isSmooth = content === last.content && getComputedStyle(content).transitionDuration !== '0s';
    const jumped = last.content !== null && (place !== last.place || !isSmooth);
    frames.push({
      at: Date.now(),
      words: wordsIn(view, box, contentTop),
      cutRows: isScrolling ? 0 : cut.length,
      jumped,
    });
    last = { look: now, place, content };
  }
  look();
  return frames;
}

/** Starts to watch the strip, frame by frame. */
export async function watchStrip(page: Page) {
  // tsx wraps named functions in a helper that the page lacks.
  await page.evaluate('globalThis.__name ??= (value) => value');
  const frames = await page.evaluateHandle(watch, WORD.source);
  return {
    /** Resolves once nothing has changed for this long. */
    untilStill: (ms: number) =>
      page.waitForFunction(
        ({ all, stillMs }) => Date.now() - (all.at(-1)?.at ?? 0) > stillMs,
        { all: frames, stillMs: ms },
        { polling: 200, timeout: 0 },
      ),
    frames: async (): Promise<Frame[]> => JSON.parse(await frames.evaluate((all) => JSON.stringify(all))) as Frame[],
  };
}
