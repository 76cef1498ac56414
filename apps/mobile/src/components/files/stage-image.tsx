import { useCallback } from 'react';
import { Image } from 'react-native';
import { useLocalCopy } from '@/features/files/hooks/use-local-copy';
import type { StageFileProps } from './stage-file.types';

export function StageImage({ access, file, onOutcome }: StageFileProps) {
  const uri = useLocalCopy(access, file, onOutcome);
  // react-native-web loads the image again whenever these change.
  const onLoad = useCallback(() => onOutcome({ status: 'drawn', pages: 1 }), [onOutcome]);
  const onError = useCallback(() => onOutcome({ status: 'failed', reason: 'unreadable' }), [onOutcome]);
  if (!uri) return null;
  return (
    <Image
      accessible
      aria-label={file.name}
      source={{ uri }}
      resizeMode="contain"
      style={{ flex: 1 }}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
