import { useCall } from '@/features/call/hooks/use-call';
import { useTheme } from '@/hooks';
import { personColor } from '../person-color';

/** For a person's name on the theme's grounds, or as a fill under `colors.background`. */
export function usePersonColor(participantId: string): string {
  const { colors } = useTheme();
  return useCall(({ participants }) => personColor(participants, participantId, colors.people)) ?? colors.primary;
}
