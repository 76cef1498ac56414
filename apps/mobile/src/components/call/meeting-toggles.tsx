import type { Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { Toggle } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';

/** The settings that a host needs within the call. A removal, for one, turns off the first. */
export function MeetingToggles({ meeting: { autoAdmit, everyoneContributes } }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const { call } = useCallSession();
  const flipAdmission = useAction(() => call.changeSettings({ autoAdmit: !autoAdmit }));
  const flipContributing = useAction(() => call.changeSettings({ everyoneContributes: !everyoneContributes }));
  return (
    <>
      <Toggle
        label={t('meetingForm.autoAdmit')}
        hint={t(autoAdmit ? 'meetingForm.autoAdmitOn' : 'meetingForm.autoAdmitOff')}
        value={autoAdmit}
        onChange={flipAdmission.run}
      />
      <Toggle
        label={t('meetingForm.contribute')}
        hint={t(everyoneContributes ? 'meetingForm.contributeOn' : 'meetingForm.contributeOff')}
        value={everyoneContributes}
        onChange={flipContributing.run}
      />
    </>
  );
}
