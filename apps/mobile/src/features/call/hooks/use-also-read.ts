import type { LanguageCode } from '@mvm/protocol';
import { useEffect, useEffectEvent } from 'react';
import { useCallSession } from './use-call';

/** While mounted, has words translated into these languages as they are spoken, beside the caption language. */
export function useAlsoRead(languages: readonly LanguageCode[]): void {
  const { call } = useCallSession();
  const ask = useEffectEvent(() => call.alsoRead([...languages]));
  const choice = languages.join();
  useEffect(() => ask(), [choice]);
  useEffect(() => () => call.alsoRead([]), [call]);
}
