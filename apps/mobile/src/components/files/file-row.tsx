import { presentationOf, type SharedFile } from '@mvm/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DownloadHelp } from '@/components/records/download-help';
import { Text, Touchable } from '@/components/ui';
import { useSizeText } from '@/features/files/hooks/use-size-text';
import type { MemberAccess } from '@/features/meetings/member-access';
import { useDownload } from '@/features/records/use-download';
import { useLargeText } from '@/hooks';
import { FileHeading } from './file-heading';
import { ProgressBar } from './progress-bar';
import { RemoveButton } from './remove-button';

const ICONS = { image: 'image-outline', pdf: 'document-text-outline', other: 'document-outline' } as const;

interface Props {
  access: MemberAccess;
  file: SharedFile;
  uploader: string;
  /** Given if this person may remove it. */
  onRemove?: () => Promise<unknown>;
  /** What else can be done with it. */
  children?: ReactNode;
}

export function FileRow({ access, file, uploader, onRemove, children }: Props) {
  const { t } = useTranslation('files');
  const { save, fraction, handed } = useDownload(access);
  const { name } = file;
  const stacked = useLargeText();
  const details = `${useSizeText(file.sizeBytes)} · ${uploader}`;
  return (
    <>
      <View testID="file" className={stacked ? 'pb-2' : 'flex-row items-center gap-2'}>
        <Touchable
          aria-label={t('files.open', { name, details })}
          onPress={() => save({ kind: 'file', fileId: file.id })}
          className={`flex-row py-2 ${stacked ? '' : 'flex-1'}`}
        >
          <FileHeading icon={ICONS[presentationOf(file) ?? 'other']} name={name}>
            {fraction === undefined ? (
              <Text variant="note" color="muted" numberOfLines={2}>
                {details}
              </Text>
            ) : (
              <ProgressBar label={t('download.progress', { name })} fraction={fraction} />
            )}
          </FileHeading>
        </Touchable>
        <View className="flex-row items-center justify-end gap-1">
          {children}
          {onRemove && <RemoveButton file={file} onRemove={onRemove} />}
        </View>
      </View>
      <DownloadHelp handed={handed} />
    </>
  );
}
