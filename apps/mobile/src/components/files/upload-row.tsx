import { honestFileName } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/form/field-error';
import { IconButton } from '@/components/ui';
import type { Upload } from '@/features/files/shared-files';
import { FileHeading } from './file-heading';
import { ProgressBar } from './progress-bar';

interface Props {
  upload: Upload;
  onRetry: () => void;
  onDismiss: () => void;
}

export function UploadRow({ upload: { file, status }, onRetry, onDismiss }: Props) {
  const { t } = useTranslation(['files', 'app']);
  const name = honestFileName(file.name);
  const failed = status.name === 'failed';
  return (
    <View testID="upload" className="flex-row items-center py-2">
      <FileHeading icon="cloud-upload-outline" name={name}>
        {failed ? (
          <FieldError message={t(`app:error.${status.code}`)} />
        ) : (
          <ProgressBar label={t('upload.progress', { name })} fraction={status.fraction} />
        )}
      </FileHeading>
      {failed && status.canRetry && (
        <IconButton variant="plain" icon="refresh" label={t('upload.retry', { name })} onPress={onRetry} />
      )}
      <IconButton
        variant="plain"
        icon="close"
        label={t(failed ? 'upload.dismiss' : 'upload.cancel', { name })}
        onPress={onDismiss}
      />
    </View>
  );
}
