import { useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, themedStyles, TOUCH_SIZE, typeScale, useTheme } from './theme';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends TextInputProps {
  /** Shown above the field, and read by screen readers unless `aria-label` says more. */
  label: string;
  unit?: string;
  error?: string;
  /** Shown beneath while there is no error. */
  hint?: string;
}

export function TextField({ label, unit, error, hint, ...input }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <Column gap={4}>
      <Text variant="caption" tone="secondary" aria-hidden>
        {label}
      </Text>
      <Row gap={0} style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={useTheme().secondary}
          // On iOS this also gives a number pad, which has no such key, a Done button.
          enterKeyHint={input.multiline ? undefined : 'done'}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {!!unit && (
          <Text variant="caption" tone="secondary" style={styles.unit}>
            {unit}
          </Text>
        )}
      </Row>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  focused: { borderColor: theme.accent },
  invalid: { borderColor: theme.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    fontSize: typeScale.body.fontSize,
    color: theme.text,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 76, paddingVertical: 10, textAlignVertical: 'top' },
  unit: { paddingRight: 10 },
}));
