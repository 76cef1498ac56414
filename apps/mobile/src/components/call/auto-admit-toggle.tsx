import type { Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { Toggle } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';

/** A removal turns this off, so the host needs it within the call. */
export function AutoAdmitToggle({ meeting: { autoAdmit } }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const { call } = useCallSession();
  const flip = useAction(() => call.setAutoAdmit(!autoAdmit));
  return (
    <Toggle
      label={t('meetingForm.autoAdmit')}
      hint={t(autoAdmit ? 'meetingForm.autoAdmitOn' : 'meetingForm.autoAdmitOff')}
      value={autoAdmit}
      onChange={flip.run}
    />
  );
}
