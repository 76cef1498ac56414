import { LENGTHS, singleLine, type CaptionLine } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { textRule, useForm } from '@/components/form';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';
import { passageOf } from '../reading';
import { useViewer } from './use-viewer';

export function useCorrection({ id: lineId, sourceText, sourceLanguage }: CaptionLine, onDone: () => void) {
  const { t } = useTranslation();
  const { call } = useCallSession();
  const heard = passageOf(sourceText, sourceLanguage, useViewer().convert).text;

  const form = useForm({
    initialValues: { text: heard },
    validationSchema: object({ text: textRule(t, LENGTHS.correction) }),
    onSubmit: async (values) => {
      const text = singleLine(values.text);
      // A line that wasn't changed must not be marked as corrected.
      if (text !== singleLine(heard)) await call.ask('caption.correct', { lineId, text });
      onDone();
    },
  });
  const withdraw = useAction(() => call.ask('caption.withdraw', { lineId }).then(onDone));
  return { form, withdraw };
}
