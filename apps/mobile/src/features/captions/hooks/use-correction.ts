import { LENGTHS, singleLine, type CaptionLine } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { textRule, useForm } from '@/components/form';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';
import { passageOf } from '../reading';
import { useViewer } from './use-viewer';

export function useCorrection(line: CaptionLine, onDone: () => void) {
  // The line may grow while it is being edited, and the server must know which words the correction replaces.
  const [{ id: lineId, sourceText, sourceLanguage, uncertain, additions = [] }] = useState(line);
  const { t } = useTranslation();
  const { call } = useCallSession();
  const heard = passageOf(sourceText, sourceLanguage, useViewer().convert).text;

  const form = useForm({
    initialValues: { text: heard },
    validationSchema: object({ text: textRule(t, LENGTHS.correction) }),
    onSubmit: async (values) => {
      const text = singleLine(values.text);
      // A line that wasn't changed must not be marked as corrected. Saving a "?" line vouches for its words.
      if (uncertain || text !== singleLine(heard))
        await call.ask('caption.correct', { lineId, text, additionsSeen: additions.length });
      onDone();
    },
  });
  const withdraw = useAction(() => call.ask('caption.withdraw', { lineId }).then(onDone));
  return { form, withdraw };
}
