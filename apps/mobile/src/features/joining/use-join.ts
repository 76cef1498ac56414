import { LENGTHS, meetingLink, singleLine, type LanguageCode } from '@mvm/protocol';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { object, string } from 'yup';
import { textRule, useForm } from '@/components/form';
import { CAN_CHANGE_SERVER } from '@/config/default-server';
import { queryClient } from '@/services/query-client';
import { remember, usePreferences } from '@/state/preferences';
import { useServer } from '@/state/server';
import { useSession } from '@/state/session';
import { suggestCaptionLanguage } from './caption-language';
import { destinationOf } from './destination';
import { previewQuery } from './preview';
import { useEnterCall } from './use-enter-call';

/** The Join form. `link` is what the app was opened with, if anything. */
export function useJoin(link: string) {
  const { t } = useTranslation();
  const ownServer = useServer();
  const enterCall = useEnterCall();
  const accountName = useSession()?.user.displayName;
  const [agreedServer, setAgreedServer] = useState<string>();
  const [picked, pickCaptionLanguage] = useState<LanguageCode>();

  const resolve = (pasted: string) => destinationOf(pasted, ownServer, agreedServer);
  const captionLanguageAmong = (offered: LanguageCode[]) =>
    picked && offered.includes(picked) ? picked : suggestCaptionLanguage(offered);

  const form = useForm({
    initialValues: { code: link, displayName: usePreferences.getState().displayName ?? accountName ?? '' },
    validationSchema: object({
      code: string().test('code', (pasted, { createError }) => {
        const { kind } = resolve(pasted ?? '');
        if (kind === 'meeting') return true;
        const problems = { none: 'join.noCode', several: 'error.several_codes', ask: 'join.agreeFirst' } as const;
        return createError({ message: t(problems[kind]) });
      }),
      displayName: textRule(t, LENGTHS.displayName),
    }),
    onSubmit: async (values) => {
      const to = resolve(values.code);
      // A failure is shown from the query, in the meeting's place.
      const preview = await queryClient.query(previewQuery(to)).catch(() => undefined);
      if (!preview || to.kind !== 'meeting' || !to.server) return;

      const displayName = singleLine(values.displayName);
      remember({ displayName, ...(picked && { captionLanguage: picked }) });
      enterCall({ server: to.server, preview, displayName, captionLanguage: captionLanguageAmong(preview.languages) });
    },
  });

  const destination = resolve(form.values.code);
  const preview = useQuery(previewQuery(destination));

  function agreeToServer() {
    if (destination.kind !== 'ask') return;
    form.setFieldError('code', undefined);
    if (CAN_CHANGE_SERVER) setAgreedServer(destination.server);
    else void Linking.openURL(meetingLink(destination.server, destination.code));
  }

  const captionLanguage = preview.data && captionLanguageAmong(preview.data.languages);
  return { form, destination, preview, captionLanguage, pickCaptionLanguage, agreeToServer };
}
