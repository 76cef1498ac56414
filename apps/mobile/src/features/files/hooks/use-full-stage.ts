import { useEffect } from 'react';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useFiles } from './use-files';
import { usePresentationId } from './use-presentation';

export function useSetFullStage(): (fullStage: boolean) => void {
  const { files } = useCallSession();
  return (fullStage) => files.store.setState({ fullStage });
}

/** Whether what is presented has the whole window, less the captions. That ends with the presentation. */
export function useFullStage(): boolean {
  const { files } = useCallSession();
  const isPresented = usePresentationId() !== undefined;
  useEffect(() => {
    if (!isPresented) files.store.setState({ fullStage: false });
  }, [files, isPresented]);
  return useFiles(({ fullStage }) => fullStage) && isPresented;
}
