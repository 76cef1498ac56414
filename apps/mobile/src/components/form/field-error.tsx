import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

export function FieldError({ message, id }: { message: string; id?: string }) {
  return (
    <View id={id} role="alert" aria-live="polite" className="flex-row gap-1.5">
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Text variant="note" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
