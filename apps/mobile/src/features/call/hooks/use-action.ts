import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/ui';
import { useErrorText } from '@/hooks';

/** Runs what a tap asks of the server, and says so if it fails. */
export function useAction(action: () => Promise<unknown>): { run: () => void; busy: boolean } {
  const errorText = useErrorText();
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    // Removing someone or ending the meeting must never be queued, to happen later by surprise.
    networkMode: 'always',
    onError: (error) => showToast(errorText(error)),
  });
  return { run: () => mutate(), busy: isPending };
}
