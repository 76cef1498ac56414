import { joinedIn, sentencesOf } from '../translation/sentences.ts';
import type { TranslationRequest } from '../translation/translator.ts';
import type { Models } from './models.ts';
import { patiently, type Urgency } from './scheduler.ts';

/**
 * Translates one line of text, in turn with the captions, or in the `background`, where it always gives way to final
 * lines. Undefined when there is no trustworthy translation. It rejects when the pair has no model for now.
 */
export async function translateText(
  { translator, scheduler }: Pick<Models, 'translator' | 'scheduler'>,
  request: TranslationRequest,
  { owner, background }: { owner: string; background: boolean },
): Promise<string | undefined> {
  await translator?.prepare(request);
  const load = translator?.loadOf(request);
  if (!translator || !load) throw new Error('no model translates this pair for now');
  if (load === 'none') return translator.translate(request);
  const answers: string[] = [];
  // A turn for each sentence, so that a long text holds up neither a caption nor someone else's message.
  for (const text of sentencesOf(request.text)) {
    const urgency = background ? patiently('background', 'partial') : (): Urgency => 'unread';
    const claim = { owner, urgency, isLight: load === 'light' };
    const answer = await scheduler.runToEnd(claim, (signal) => translator.translate({ ...request, text }, signal));
    if (answer === undefined) return undefined;
    answers.push(answer);
  }
  return joinedIn(request.to, answers);
}
