import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable, TextField, useField } from '@/components';

const COMMON = {
  red: '#d92b2b',
  orange: '#f2801e',
  yellow: '#e6c200',
  green: '#2e9447',
  teal: '#17a2a8',
  blue: '#1d70b8',
  purple: '#7a4cc2',
  pink: '#d6559b',
  brown: '#8c564b',
  grey: '#6f7a74',
};

const Swatch = ({ colour }) => <View className="h-7 w-7 rounded-full" style={{ backgroundColor: colour }} />;

/** A party's colour: one tap for a common one, or its exact code. */
export function ColourField({ control, name }) {
  const { t } = useTranslation('profiles', { keyPrefix: 'form' });
  const { value, onChange } = useField({ control, name });
  const typed = /^#[0-9a-f]{6}$/i.test(value) && (
    <View className="me-3">
      <Swatch colour={value} />
    </View>
  );
  return (
    <View className="gap-1">
      <TextField
        control={control}
        name={name}
        label={t('colour')}
        hint={t('colourHint')}
        autoCapitalize="none"
        right={typed}
      />
      <View role="group" aria-label={t('commonColours')} className="flex-row flex-wrap">
        {Object.entries(COMMON).map(([key, colour]) => (
          <Tappable
            key={key}
            aria-label={t(`colours.${key}`)}
            onPress={() => onChange(colour)}
            className={`h-11 w-11 items-center justify-center rounded-full border-2 ${colour === value ? 'border-ink' : 'border-transparent'}`}
          >
            <Swatch colour={colour} />
          </Tappable>
        ))}
      </View>
    </View>
  );
}
