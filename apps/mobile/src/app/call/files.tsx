import { isPresenter, mayContribute, mayRemoveFile, presentationOf } from '@mvm/protocol';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Pane } from '@/components/call/pane';
import { FileRow } from '@/components/files/file-row';
import { PresentButton } from '@/components/files/present-button';
import { UploadRow } from '@/components/files/upload-row';
import { Banner, BarText, Button, FirstRows, Spinner, Text } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCall, useCallSession } from '@/features/call/hooks/use-call';
import type { Seat } from '@/features/call/state/call-state';
import { namesOf } from '@/features/call/state/roster';
import { device } from '@/features/files/device/device';
import { useAccess, useFiles } from '@/features/files/hooks/use-files';
import { useOthersPresentation } from '@/features/files/hooks/use-presentation';
import { useLargeText } from '@/hooks';

interface Props {
  seat: Seat;
  onOpenNote: () => void;
  onClose: () => void;
}

export function FilesPane({ seat, onOpenNote, onClose }: Props) {
  const { t } = useTranslation(['files', 'call', 'controls']);
  const { files: shared } = useCallSession();
  const { files, loaded, uploads, unseen } = useFiles((state) => state);
  const names = useCall(({ participants }) => namesOf(participants));
  const access = useAccess(seat);
  const mayUpload = mayContribute(seat.meeting, seat.self);
  const presents = isPresenter(seat.meeting, seat.self);
  const stacked = useLargeText();
  const share = stacked ? '' : 'flex-1';
  const list = useRef<ScrollView>(null);
  const presentation = useOthersPresentation();
  useEffect(() => shared.markSeen(), [shared, unseen]);
  const pick = useAction(async () => {
    const file = await device.pick();
    if (!file) return;
    list.current?.scrollTo({ y: 0, animated: false });
    await shared.upload(access, file);
  });

  return (
    <Pane title={t('files.title')} closeLabel={t('files.close')} onClose={onClose}>
      {presentation !== undefined && (
        <View className="px-3 pt-2">
          <BarText>
            <Banner message={presentation} action={{ label: t('controls:presenting.view'), onPress: onClose }} />
          </BarText>
        </View>
      )}
      <ScrollView ref={list} contentContainerClassName="grow px-4 py-2">
        {uploads.map((upload) => (
          <UploadRow
            key={upload.id}
            upload={upload}
            onRetry={() => void shared.send(access, upload)}
            onDismiss={() => shared.dismiss(upload)}
          />
        ))}
        <FirstRows of={files}>
          {(file) => (
            <FileRow
              key={file.id}
              access={access}
              file={file}
              uploader={names.get(file.uploaderParticipantId) ?? t('call:people.unknown')}
              onRemove={mayRemoveFile(file, seat.self) ? () => shared.remove(access, file) : undefined}
            >
              {presents && presentationOf(file) && <PresentButton file={file} onPresented={onClose} />}
            </FileRow>
          )}
        </FirstRows>
        {files.length + uploads.length === 0 &&
          (loaded ? (
            <View className="grow items-center justify-center gap-1">
              <Text role="heading" variant="strong" className="text-center">
                {t('files.empty')}
              </Text>
              {mayUpload && (
                <Text variant="original" color="muted" className="text-center">
                  {t('files.emptyHint')}
                </Text>
              )}
            </View>
          ) : (
            <Spinner />
          ))}
      </ScrollView>
      <BarText>
        <View className={`gap-2 px-3 pb-3 pt-2 ${stacked ? '' : 'flex-row items-center'}`}>
          <Button compact variant="outline" className={share} label={t('files.note')} onPress={onOpenNote} />
          {mayUpload ? (
            <Button compact className={share} label={t('files.upload')} onPress={pick.run} />
          ) : (
            <Text variant="note" color="muted" className={share}>
              {t('files.presentersOnly')}
            </Text>
          )}
        </View>
      </BarText>
    </Pane>
  );
}
