import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Form, SubmitButton, TextField } from '@/components/form';
import { DeadEndNotice } from '@/components/joining/dead-end-notice';
import { MeetingLookup } from '@/components/joining/meeting-lookup';
import { MissingLanguage } from '@/components/joining/missing-language';
import { OtherApps } from '@/components/joining/other-apps';
import { PasteButton } from '@/components/joining/paste-button';
import { LanguageButton } from '@/components/settings/language-button';
import { Button, LanguagePicker, Screen } from '@/components/ui';
import { CAN_CHANGE_SERVER } from '@/config/default-server';
import { isDeadEnd } from '@/features/joining/dead-end';
import { useJoin } from '@/features/joining/use-join';
import { useGoBack } from '@/hooks';
import { failureCode } from '@/services/api';
import { usePreloadCall } from './lazy-call';
import type { ScreenProps } from './navigation/routes';
import { AttendedMeetings } from './record-slots';

export function JoinScreen() {
  return <Join />;
}

export function JoinLinkScreen({ route, navigation }: ScreenProps<'JoinLink'>) {
  const { code, server = '', for: purpose } = route.params;
  const link = `${CAN_CHANGE_SERVER ? server : ''}/j/${code}${purpose ? `?for=${purpose}` : ''}`;
  return <Join key={link} link={{ text: link, onAnotherCode: () => navigation.replace('Join') }} />;
}

function Join({ link }: { link?: { text: string; onAnotherCode: () => void } }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const name = useRef<TextInput>(null);
  const { form, purpose, justRead, captionLanguage, pickCaptionLanguage, ...lookup } = useJoin(link?.text ?? '');
  const { destination, preview } = lookup;
  const top = { title: t('join.title'), onBack: goBack, actions: <LanguageButton /> };
  usePreloadCall(!preview.isLoading);

  const attended = destination.kind === 'meeting' && <AttendedMeetings at={destination} />;
  const failure = destination.kind === 'none' ? 'meeting_not_found' : failureCode(preview.error);
  if (link && isDeadEnd(failure)) {
    return (
      <Screen {...top} footer={<Button label={t('join.anotherCode')} onPress={link.onAnotherCode} />}>
        <DeadEndNotice reason={failure} destination={destination} />
        {attended}
      </Screen>
    );
  }

  const footer = purpose ? (
    <SubmitButton label={t(purpose === 'reading' ? 'join.read' : 'join.project')} />
  ) : (
    <View className="flex-row flex-wrap-reverse gap-2">
      <Button variant="outline" className="max-w-full grow" label={t('join.read')} onPress={() => void justRead()} />
      <SubmitButton className="max-w-full grow-[8]" label={t('join.continue')} />
    </View>
  );
  const languages = preview.isSuccess && (
    <>
      <LanguagePicker
        label={t('join.captionLanguage')}
        languages={preview.data.languages}
        value={captionLanguage}
        onPick={pickCaptionLanguage}
      />
      {purpose !== 'projector' && <MissingLanguage offered={preview.data.languages} />}
    </>
  );

  return (
    <Form value={form}>
      <Screen {...top} footer={footer}>
        {!link && (
          <TextField
            name="code"
            label={t('join.code')}
            hint={t('join.codeHint')}
            trailing={<PasteButton onPaste={(text) => void form.setFieldValue('code', text)} />}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => name.current?.focus()}
          />
        )}
        <MeetingLookup {...lookup} />
        {/* With the name filled in, the language is the one thing to choose. */}
        {purpose && languages}
        <TextField
          ref={name}
          name="displayName"
          label={t('join.name')}
          hint={t('join.nameHint')}
          autoFocus={link !== undefined && form.initialValues.displayName === ''}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="go"
        />
        {!purpose && languages}
        {attended}
        {preview.isSuccess && !purpose && <OtherApps destination={destination} />}
      </Screen>
    </Form>
  );
}
