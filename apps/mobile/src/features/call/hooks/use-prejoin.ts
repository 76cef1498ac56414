import { LENGTHS, singleLine } from '@mvm/protocol';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object } from 'yup';
import { textRule, useForm } from '@/components/form';
import { hasWebRtc } from '@/utils/browser';
import type { WayIn } from '../call-session';
import { platform } from '../media/platform';
import { useCallSession } from './use-call';
import { useCannotCapture } from './use-cannot-capture';

/** Pre-join's name field, and the ways in that this device allows, the fullest first. */
export function usePrejoin() {
  const { t } = useTranslation();
  const session = useCallSession();
  const cannotCapture = useCannotCapture();
  const schema = object({ displayName: textRule(t, LENGTHS.displayName) });
  const form = useForm({
    initialValues: { displayName: session.displayName },
    validationSchema: schema,
    // Enter only finishes the name: it must not put someone on camera.
    onSubmit: () => Keyboard.dismiss(),
  });

  useEffect(() => {
    if (session.entry.purpose) return;
    void session.devices.preview();
    platform.warmUp();
  }, [session]);

  // Not through formik's submit, which is asynchronous: sound must start inside the tap.
  function join(how: WayIn) {
    if (!schema.isValidSync(form.values)) return void form.setFieldTouched('displayName');
    if (session.entry.asksName) session.rename(singleLine(form.values.displayName));
    session.join(how);
  }

  let ways: [WayIn, ...WayIn[]] = ['with_devices', 'listening', 'reading'];
  if (cannotCapture) ways = hasWebRtc() ? ['listening', 'reading'] : ['reading'];
  if (session.entry.purpose) ways = ['reading'];
  return { form, ways, join };
}
