import { LENGTHS } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { textRule, useForm } from '@/components/form';
import { asHost } from '@/features/accounts';
import { request } from '@/services/api';

export function useLanguageRequestForm(onSent: () => void) {
  const { t } = useTranslation();
  return useForm({
    initialValues: { language: '', note: '' },
    validationSchema: object({
      language: textRule(t, LENGTHS.requestedLanguage),
      note: textRule(t, LENGTHS.requestNote, (note) => note.trim()),
    }),
    onSubmit: async ({ language, note }) => {
      await asHost((access) =>
        request('requestLanguage', { ...access, body: { language, note: note.trim() || null } }),
      );
      onSent();
    },
  });
}
