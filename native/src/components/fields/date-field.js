import { DateInput } from './date-input';
import { Field, useField } from './field';

export function DateField({ control, name, label, hint, ...props }) {
  const { value, onChange, error } = useField({ control, name });
  return (
    <Field label={label} hint={hint} error={error}>
      <DateInput label={label} value={value} onChange={onChange} error={error} {...props} />
    </Field>
  );
}
