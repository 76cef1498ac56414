import { useField } from 'formik';
import { useId, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from '@/components/ui';
import { useTheme } from '@/hooks';
import { FieldError } from './field-error';
import { useSubmit } from './form';
import { useInputStyle } from './use-input-style';

interface Props extends TextInputProps {
  name: string;
  label: string;
  hint?: string;
  /** Of what is typed, if that is not the interface's. */
  lang?: string;
  /** An icon button inside the box, at its end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/**
 * Enter submits the form unless `onSubmitEditing` says otherwise. That event, unlike a key press, doesn't fire for the
 * Enter that confirms an input method's conversion.
 */
export function TextField({ name, label, hint, lang, trailing, multiline, ...rest }: Props) {
  const { colors } = useTheme();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  const submit = useSubmit();
  const noteId = useId();
  const problem = touched ? error : undefined;
  const box = useInputStyle({ invalid: problem !== undefined, lang });
  const described = { lang, 'aria-invalid': problem !== undefined, 'aria-describedby': (problem ?? hint) && noteId };

  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View>
        <TextInput
          aria-label={label}
          accessibilityHint={problem ?? hint}
          {...described}
          value={value}
          onChangeText={(text) => void setValue(text)}
          // Passing through an empty field is not yet a mistake.
          onBlur={() => void setTouched(touched || value !== '')}
          onSubmitEditing={multiline ? undefined : submit}
          multiline={multiline}
          placeholderTextColor={colors.muted}
          style={[
            box,
            multiline && { minHeight: 120, paddingVertical: 12, textAlignVertical: 'top' },
            trailing !== undefined && { paddingRight: 48 },
          ]}
          {...rest}
        />
        {trailing !== undefined && <View className="absolute inset-y-0 right-0.5 justify-center">{trailing}</View>}
      </View>
      {problem !== undefined && <FieldError id={noteId} message={problem} />}
      {problem === undefined && hint !== undefined && (
        <Text id={noteId} variant="note" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
