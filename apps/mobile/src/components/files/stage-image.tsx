import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useLocalCopy } from '@/features/files/hooks/use-local-copy';
import type { StageFileProps } from './stage-file.types';
import { Zoomable } from './zoomable';

export function StageImage({ access, file, onOutcome }: StageFileProps) {
  const uri = useLocalCopy(access, file, onOutcome);
  const [aspect, setAspect] = useState<number>();

  useEffect(() => {
    if (!uri) return;
    const show = (width: number, height: number) => {
      setAspect(width / height);
      onOutcome({ status: 'drawn', pages: 1 });
    };
    Image.getSize(uri, show, () => onOutcome({ status: 'failed', reason: 'unreadable' }));
  }, [uri, onOutcome]);

  if (!uri || !aspect) return null;
  return (
    <Zoomable label={file.name} aspect={aspect}>
      <Image accessible aria-label={file.name} source={{ uri }} resizeMode="contain" style={{ flex: 1 }} />
    </Zoomable>
  );
}
