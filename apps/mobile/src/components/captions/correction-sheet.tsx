import type { CaptionLine } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, FormError, SubmitButton, TextField } from '@/components/form';
import { Button, Sheet, Text } from '@/components/ui';
import { useCaptions } from '@/features/call/hooks/use-call';
import { useCorrection } from '@/features/captions/hooks/use-correction';

/** Leaving with unsaved words and withdrawing both lose something, so each asks first. */
type Question = 'discard' | 'withdraw';

function Correction({ line, onClose }: { line: CaptionLine; onClose: () => void }) {
  const { t } = useTranslation(['captions', 'app']);
  const { form, withdraw } = useCorrection(line, onClose);
  const [question, setQuestion] = useState<Question>();
  const stay = () => setQuestion(undefined);
  const close = () => (form.dirty ? setQuestion('discard') : onClose());

  return (
    <Form value={form}>
      <Sheet visible title={t('correct.title')} onClose={close}>
        <TextField
          name="text"
          label={t('correct.label')}
          hint={t('correct.hint')}
          lang={line.sourceLanguage}
          multiline
        />
        <FormError />
        {question === undefined && (
          <>
            <SubmitButton label={t('correct.save')} />
            <Button compact variant="plain" label={t('withdraw.open')} onPress={() => setQuestion('withdraw')} />
          </>
        )}
        {question === 'withdraw' && (
          <>
            <Text role="alert">{t('withdraw.why')}</Text>
            <Button variant="destructive" label={t('withdraw.confirm')} busy={withdraw.busy} onPress={withdraw.run} />
          </>
        )}
        {question === 'discard' && (
          <>
            <Text role="alert">{t('app:form.discardTitle')}</Text>
            <Button variant="destructive" label={t('app:form.discard')} onPress={onClose} />
          </>
        )}
        {question !== undefined && <Button compact variant="plain" label={t('app:form.keepEditing')} onPress={stay} />}
      </Sheet>
    </Form>
  );
}

/** Where speakers put a line of their own right, or take it back. */
export function CorrectionSheet({ lineId, onClose }: { lineId: string; onClose: () => void }) {
  const line = useCaptions(({ entries }) => entries.get(lineId)?.line);
  return line && <Correction line={line} onClose={onClose} />;
}
