import { LENGTHS, meetingLink, singleLine, type LanguageCode } from '@mvm/protocol';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { object, string } from 'yup';
import { textRule, useForm } from '@/components/form';
import { CAN_CHANGE_SERVER } from '@/config/default-server';
import { rememberName, usualName } from '@/features/accounts/display-name';
import { queryClient } from '@/services/query-client';
import { useServer } from '@/state/server';
import { rememberCaptionLanguage, suggestCaptionLanguage } from './caption-language';
import { destinationOf } from './destination';
import { previewQuery } from './preview';
import { purposeOf, type Purpose } from './reading-link';
import { useEnterCall } from './use-enter-call';

/** The Join form. `link` is what the app was opened with, if anything. */
export function useJoin(link: string) {
  const { t } = useTranslation();
  const ownServer = useServer();
  const enterCall = useEnterCall();
  const [agreedServer, setAgreedServer] = useState<string>();
  const [picked, pickCaptionLanguage] = useState<LanguageCode>();

  const resolve = (pasted: string) => destinationOf(pasted, ownServer, agreedServer);
  const captionLanguageAmong = (offered: LanguageCode[]) =>
    picked && offered.includes(picked) ? picked : suggestCaptionLanguage(offered);

  // Three digits, so that a hall of readers aren't all namesakes.
  const [number] = useState(() => 100 + Math.floor(Math.random() * 900));
  const givenNames = { reading: t('join.readerName', { number }), projector: t('join.projectorName') };
  const linkedPurpose = purposeOf(link);
  const ownName = linkedPurpose === 'projector' ? undefined : usualName();
  const [initialName] = useState(ownName ?? (linkedPurpose ? givenNames[linkedPurpose] : ''));

  async function enter(values: { code: string; displayName: string }, purpose: Purpose | undefined) {
    const to = resolve(values.code);
    // A failure is shown from the query, in the meeting's place.
    const preview = await queryClient.query(previewQuery(to)).catch(() => undefined);
    if (!preview || to.kind !== 'meeting' || !to.server) return;

    const displayName = singleLine(values.displayName);
    const isGiven = purpose && [givenNames.reading, !ownName && initialName].includes(displayName);
    const captionLanguage = captionLanguageAmong(preview.languages);
    if (purpose !== 'projector') {
      if (!isGiven) rememberName(displayName);
      if (picked === captionLanguage) rememberCaptionLanguage(picked, preview.languages);
    }
    enterCall({ server: to.server, preview, displayName, captionLanguage, purpose });
  }

  const form = useForm({
    initialValues: { code: link, displayName: initialName },
    validationSchema: object({
      code: string().test('code', (pasted, { createError }) => {
        const { kind } = resolve(pasted ?? '');
        if (kind === 'meeting') return true;
        const problems = { none: 'join.noCode', several: 'error.several_codes', ask: 'join.agreeFirst' } as const;
        return createError({ message: t(problems[kind]) });
      }),
      displayName: textRule(t, LENGTHS.displayName),
    }),
    onSubmit: (values) => enter(values, purposeOf(values.code)),
  });

  /** Needs no name. */
  async function justRead() {
    const values = { ...form.values, displayName: singleLine(form.values.displayName) || givenNames.reading };
    const errors = await form.validateForm(values);
    if (errors.code ?? errors.displayName)
      await form.setTouched({ code: true, displayName: Boolean(errors.displayName) });
    else await enter(values, 'reading');
  }

  const destination = resolve(form.values.code);
  const preview = useQuery(previewQuery(destination));

  function agreeToServer() {
    if (destination.kind !== 'ask') return;
    form.setFieldError('code', undefined);
    if (CAN_CHANGE_SERVER) setAgreedServer(destination.server);
    else void Linking.openURL(meetingLink(destination.server, destination.code));
  }

  const captionLanguage = preview.data && captionLanguageAmong(preview.data.languages);
  const purpose = purposeOf(form.values.code);
  return { form, purpose, justRead, destination, preview, captionLanguage, pickCaptionLanguage, agreeToServer };
}
