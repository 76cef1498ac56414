import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { TextField } from './text-field';

export function PasswordField(props: ComponentProps<typeof TextField>) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!revealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(revealed ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      }
      {...props}
    />
  );
}
