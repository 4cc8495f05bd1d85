import { memo } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { GAP, RADIUS, TOUCH_TARGET } from '../../constants/theme';
import { FieldFrame } from './FieldFrame';

/**
 * A form's text field. Enter moves to the field named `next`; `button` sits inside, at the right.
 * It never limits or rewrites what is being typed, which would break Japanese input on iOS.
 */
export const TextField = memo(function TextField({
  name,
  label,
  hintFor,
  next,
  button,
  isPaired,
  isLarge,
  ...inputProps
}) {
  const { fonts, paint } = useTheme();
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message;

  return (
    <FieldFrame label={label} error={error} hint={hintFor?.(value)} isPaired={isPaired}>
      <View style={styles.box}>
        <TextInput
          ref={ref}
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
          // Passing through an empty field is not yet a mistake.
          onBlur={() => value && onBlur()}
          error={Boolean(error)}
          autoComplete="off"
          outlineStyle={styles.outline}
          style={[paint.ground('surface'), isLarge && { fontSize: fonts.titleLarge.fontSize }]}
          contentStyle={[
            styles.content,
            button && styles.besideButton,
            inputProps.multiline && styles.multiline,
          ]}
          {...(next && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => setFocus(next),
          })}
          {...inputProps}
        />
        {button && <View style={styles.button}>{button}</View>}
      </View>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  outline: { borderRadius: RADIUS.control },
  content: { minWidth: 0 },
  besideButton: { paddingLeft: GAP.sm + GAP.xs, paddingRight: TOUCH_TARGET - GAP.sm },
  multiline: { minHeight: 2 * TOUCH_TARGET - GAP.md, paddingTop: GAP.md },
  button: { position: 'absolute', right: 0 },
});
