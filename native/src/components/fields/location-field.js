import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentPosition } from '@/lib/location';
import { Field, useField } from './field';
import { Toggle } from './toggle';

/** Off until the person turns it on. A refusal leaves the position empty and never blocks the form. */
export function LocationField({ control, label, hint }) {
  const { t } = useTranslation();
  const lat = useField({ control, name: 'lat' });
  const lng = useField({ control, name: 'lng' });
  const [state, setState] = useState(null);
  const attempts = useRef(0);
  const added = lat.value != null && lat.value !== '';

  async function change(wanted) {
    attempts.current += 1;
    const attempt = attempts.current;
    setState(wanted ? 'finding' : null);
    const position = wanted ? await currentPosition() : null;
    if (attempt !== attempts.current) return;
    lat.onChange(position?.lat ?? null);
    lng.onChange(position?.lng ?? null);
    setState(wanted && !position ? 'unavailable' : null);
  }

  const found =
    added && t('location.added', { lat: Number(lat.value).toFixed(4), lng: Number(lng.value).toFixed(4) });
  return (
    <Field hint={hint} error={lat.error ?? lng.error}>
      <Toggle
        icon="map-pin"
        label={label ?? t('location.label')}
        hint={found || (state && t(`location.${state}`))}
        value={added || state === 'finding'}
        onChange={change}
      />
    </Field>
  );
}
