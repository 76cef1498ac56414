import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useLiveRegion } from '@/hooks';

export function FieldError({ message, id }: { message: string; id?: string }) {
  const live = useLiveRegion(message);
  return (
    <View id={id} role="alert" {...live} className="flex-row gap-1.5">
      <Icon inText name="alert-circle-outline" size={18} color="danger" />
      <Text variant="note" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
