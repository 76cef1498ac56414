import type { Meeting } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarText, Button, IconButton, Sheet } from '@/components/ui';
import { Invitation } from '@/features/invitations';
import { copyLink } from '@/features/invitations/use-invite';
import { projectorLink, readingLink } from '@/features/joining/reading-link';

/** A button that opens the whole invitation: code, link and QR code. */
export function InviteOptions({ meeting, iconOnly }: { meeting: Meeting; iconOnly?: boolean }) {
  const { t } = useTranslation('call');
  const [open, setOpen] = useState(false);
  const button = { icon: 'qr-code-outline', label: t('invite.more'), onPress: () => setOpen(true) } as const;
  return (
    <>
      {iconOnly ? <IconButton {...button} /> : <Button compact variant="outline" {...button} />}
      <Sheet visible={open} title={t('invite.invite')} onClose={() => setOpen(false)}>
        <BarText>
          <Invitation meeting={meeting} />
          <Button
            compact
            variant="plain"
            label={t('invite.readingLink')}
            onPress={() => copyLink(readingLink(meeting))}
          />
          <Button
            compact
            variant="plain"
            label={t('invite.projectorLink')}
            onPress={() => copyLink(projectorLink(meeting))}
          />
        </BarText>
      </Sheet>
    </>
  );
}
