import { joinedIn, sentencesOf } from '../translation/sentences.ts';
import type { TranslationRequest } from '../translation/translator.ts';
import { awaitModel } from './await-model.ts';
import type { Models } from './models.ts';
import { patiently, type Urgency } from './scheduler.ts';

/** Chat is asked for again later, and meanwhile its sender's next message waits. A spoken line gets one try. */
const MODEL_WAIT_MS = { background: 3000, line: 60_000 };

export interface TextOptions {
  /** It then always gives way to final lines. */
  background?: boolean;
  cancel?: AbortSignal;
}

/**
 * Translates one line of text, in turn with the captions. Undefined when there is no trustworthy translation. It rejects
 * when the pair has no model for now.
 */
export async function translateText(
  { translator, scheduler }: Pick<Models, 'translator' | 'scheduler'>,
  request: TranslationRequest,
  owner: string,
  { background, cancel }: TextOptions = {},
): Promise<string | undefined> {
  if (translator) await awaitModel(translator, request, MODEL_WAIT_MS[background ? 'background' : 'line'], cancel);
  const answers: string[] = [];
  // A turn for each sentence, so that a long text holds up neither a caption nor someone else's message.
  for (const text of sentencesOf(request.text)) {
    const load = translator?.loadOf(request);
    if (!translator || !load) throw new Error('no model translates this pair for now');
    const urgency = background ? patiently('background', 'partial') : (): Urgency => 'unread';
    const work = (signal?: AbortSignal) => translator.translate({ ...request, text }, signal);
    const claim = { owner, urgency, isLight: load === 'light' };
    const answer = await (load === 'none' ? work(cancel) : scheduler.runToEnd(claim, work, { cancel }));
    if (answer === undefined) return undefined;
    answers.push(answer);
  }
  return joinedIn(request.to, answers);
}
