import type { Meeting } from '@mvm/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { Elapsed } from './elapsed';
import { StatusChip } from './status-chip';

/** The call's state, title and time: one line, or two beside `faces`. */
export function StageHeading({ meeting: { title, startedAt }, faces }: { meeting: Meeting; faces?: ReactNode }) {
  const elapsed = startedAt !== null && <Elapsed since={startedAt} />;
  const heading = (
    <Text role="heading" variant="label" numberOfLines={1} className={faces ? '' : 'flex-1'}>
      {title}
    </Text>
  );
  if (!faces) {
    return (
      <View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
        <StatusChip />
        {heading}
        {elapsed}
      </View>
    );
  }
  return (
    <View className="h-[70px] flex-row items-center gap-2 pl-4 pr-3">
      <View className="flex-1 gap-0.5">
        {heading}
        {/* The time drops out of sight where the chip leaves it no room. */}
        <View className="h-[31px] flex-row flex-wrap gap-x-2 overflow-hidden">
          <View className="h-full max-w-full justify-center">
            <StatusChip />
          </View>
          <View className="h-full justify-center">{elapsed}</View>
        </View>
      </View>
      {faces}
    </View>
  );
}
