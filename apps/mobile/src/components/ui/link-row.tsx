import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A row of a card that leads to another screen. */
export function LinkRow({ icon, label, disabled, onPress }: Props) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} className="justify-center py-3">
      <View className="flex-row items-center gap-3">
        <Icon inText name={icon} size={22} color="primary" />
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
    </Touchable>
  );
}
