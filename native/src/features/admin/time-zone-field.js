import { fold } from '@election-platform/contract/text';
import { useTranslation } from 'react-i18next';
import { ChipGroup, TextField, TYPED_OVER, useField } from '@/components';

const MOST_OFFERED = 6;
// Hermes cannot list the zones, so a phone offers none and checks what is typed.
const ZONES = Intl.supportedValuesOf?.('timeZone') ?? [];
const plain = (text) => fold(text).replaceAll('_', ' ');

/** Typing a city offers its zone. */
export function TimeZoneField({ control }) {
  const { t } = useTranslation('admin', { keyPrefix: 'election' });
  const { value, onChange } = useField({ control, name: 'timeZone' });
  const matches =
    value && !ZONES.includes(value) ? ZONES.filter((zone) => plain(zone).includes(plain(value))) : [];
  const options = matches
    .slice(0, MOST_OFFERED)
    .map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
  return (
    <>
      <TextField
        control={control}
        name="timeZone"
        label={t('timeZone')}
        hint={t('timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...TYPED_OVER}
      />
      {options.length > 0 && (
        <ChipGroup label={t('matchingZones')} options={options} value={value} onChange={onChange} />
      )}
    </>
  );
}
