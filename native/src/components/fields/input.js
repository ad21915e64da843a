import { Platform, TextInput, View } from 'react-native';
import { formatNumber } from '@/lib/format';
import { textStyle } from '@/lib/i18n/layout';
import { useEnterProps } from './enter-key';
import { boxClasses, Field } from './field';

const exact = { autoCapitalize: 'none', autoCorrect: false };
const KINDS = {
  email: { ...exact, inputMode: 'email', autoComplete: 'email' },
  phone: { ...exact, inputMode: 'tel', autoComplete: 'tel' },
  url: { ...exact, inputMode: 'url' },
  code: { ...exact, autoCapitalize: 'characters', autoComplete: 'off' },
};

/**
 * Props of a field whose text is replaced by what is typed next. In a browser, `selectTextOnFocus` selects after a
 * timer, so on a slow device the second key would replace the first.
 */
export const TYPED_OVER = Platform.select({
  web: { onFocus: ({ target }) => target.select() },
  default: { selectTextOnFocus: true },
});

export function Input({ label, hint, error, kind, right, value, multiline, maxLength, ...props }) {
  const enter = useEnterProps();
  const count = multiline && maxLength && `${formatNumber(value?.length ?? 0)} / ${formatNumber(maxLength)}`;
  return (
    <Field label={label} aside={count} hint={hint} error={error}>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          textAlignVertical={multiline ? 'top' : 'center'}
          // iOS keeps a field above the keyboard only if the field does not scroll by itself.
          scrollEnabled={multiline ? false : undefined}
          className={`font-normal text-[16px] text-ink placeholder:text-muted web:placeholder-shown:text-ink ${boxClasses(error)} ${right ? 'pe-12' : ''}`}
          style={{ ...textStyle(value ?? '', '', { isInput: true }), ...(multiline && { minHeight: 120 }) }}
          {...{ value, multiline, maxLength }}
          {...(!multiline && enter)}
          {...KINDS[kind]}
          {...props}
        />
        {right ? <View className="absolute end-1">{right}</View> : null}
      </View>
    </Field>
  );
}
