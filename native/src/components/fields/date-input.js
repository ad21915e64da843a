import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatDateTime, formatDay } from '@/lib/format';
import { localDay } from '@/lib/local-time';
import { useScheme } from '@/lib/theme';
import { PickerBox } from './picker-box';

export function DateInput({ label, value, onChange, error, withTime, minimum }) {
  const { t } = useTranslation();
  const scheme = useScheme();
  const [open, setOpen] = useState(false);
  const date = value ? new Date(withTime ? value : `${value}T12:00`) : new Date();
  const format = withTime ? formatDateTime : formatDay;
  const choose = (_event, picked) => onChange(withTime ? picked.toISOString() : localDay(picked));

  // Android has no picker for both at once.
  function askTime(_event, day) {
    DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: choose });
  }

  function press() {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: date,
        minimumDate: minimum,
        onValueChange: withTime ? askTime : choose,
      });
      return;
    }
    // The calendar opens on today, and tapping the day that is already marked raises no event.
    if (!value) choose(null, date);
    setOpen(!open);
  }

  return (
    <>
      <PickerBox
        label={label}
        icon="calendar"
        text={value && format(value)}
        placeholder={t('chooseDate')}
        error={error}
        onPress={press}
      />
      {open && (
        <DateTimePicker
          display="inline"
          mode={withTime ? 'datetime' : 'date'}
          value={date}
          minimumDate={minimum}
          themeVariant={scheme}
          onValueChange={choose}
        />
      )}
    </>
  );
}
