import { localDay, localMinute } from '@/lib/local-time';
import { useScheme } from '@/lib/theme';
import { boxClasses } from './field';

export function DateInput({ label, value, onChange, error, withTime, minimum }) {
  const scheme = useScheme();
  const shown = withTime && value ? localMinute(new Date(value)) : value;
  const change = ({ target }) =>
    onChange(withTime && target.value ? new Date(target.value).toISOString() : target.value);
  return (
    <input
      type={withTime ? 'datetime-local' : 'date'}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={shown ?? ''}
      min={minimum && (withTime ? localMinute : localDay)(minimum)}
      max={withTime ? '9999-12-31T23:59' : '9999-12-31'}
      onChange={change}
      className={`w-full font-normal text-[16px] text-ink ${boxClasses(error)}`}
      style={{ colorScheme: scheme }}
    />
  );
}
