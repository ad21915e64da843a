import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../text';

/** A form's field, with the message of its own error or of its first item's. */
export function useField({ control, name }) {
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;
  const { ref, value, onChange, onBlur } = field;
  const message = error && (error.message ?? Object.values(error).find((item) => item?.message)?.message);
  return { attach: ref, value, onChange, onBlur, error: message };
}

export function FieldNote({ hint, error }) {
  if (!error && !hint) return null;
  return (
    <Text
      variant="caption"
      role={error ? 'alert' : undefined}
      tone={error ? 'danger' : 'muted'}
      className="px-1"
    >
      {error || hint}
    </Text>
  );
}

export function Field({ label, aside, hint, error, children }) {
  return (
    <View className="gap-1.5">
      {label ? (
        <View className="flex-row items-end justify-between gap-2 px-1">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {aside ? (
            <Text variant="caption" tone="muted" className="shrink-0">
              {aside}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

export const boxClasses = (error) =>
  `min-h-[52px] rounded-2xl border bg-card px-4 py-3 ${error ? 'border-danger' : 'border-field-edge'}`;
