import type { CaptionStatus } from '@mvm/protocol';
import { useCall } from '@/features/call/hooks/use-call';

/** Why this viewer's captions are missing or untranslated, if they are. */
export const useCaptionTrouble = (): Exclude<CaptionStatus, 'ready'> | undefined =>
  useCall(({ captionStatus: status, captionLanguage }) =>
    status === 'ready' || (status === 'english_only' && captionLanguage === 'en') ? undefined : status,
  );
