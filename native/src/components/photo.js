import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { absoluteUrl } from '@/lib/api';
import { headersFor } from '@/lib/api/transport';
import { useSession } from '@/lib/session';
import { useColors } from '@/lib/theme';
import { IconButton } from './button';
import { Sheet } from './sheet';
import { Tappable } from './tappable';
import { Text } from './text';

export const TILE = 76;

/** The token goes to our own media store and nowhere else. */
function sourceOf(url, small, token) {
  const uri = absoluteUrl(url);
  if (!uri?.startsWith(absoluteUrl('/api/media/'))) return { uri };
  return { uri: small ? `${uri}?small=true` : uri, ...(token && { headers: headersFor(token) }) };
}

export function Photo({ url, label = '', small, size, fit = 'cover', style }) {
  const token = useSession((session) => session.token);
  const colors = useColors();
  const shape = size ? { width: size, height: size } : { width: '100%', aspectRatio: 4 / 3 };
  return (
    <Image
      source={sourceOf(url, small, token)}
      recyclingKey={url}
      accessibilityLabel={label}
      accessible={Boolean(label)}
      contentFit={fit}
      style={[{ borderRadius: 12, backgroundColor: colors.line }, shape, style]}
    />
  );
}

export function Gallery({ urls }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(null);
  if (!urls?.length) return null;
  const nameOf = (index) => t('photos.numbered', { number: index + 1, total: urls.length });
  const steps = urls.length > 1 && (
    <View className="flex-row justify-between">
      <IconButton
        icon="chevron-left"
        label={t('photos.previous')}
        disabled={shown === 0}
        onPress={() => setShown(shown - 1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('photos.next')}
        disabled={shown === urls.length - 1}
        onPress={() => setShown(shown + 1)}
      />
    </View>
  );
  return (
    <View className="flex-row flex-wrap gap-2">
      {urls.map((url, index) => (
        <Tappable key={url} aria-label={nameOf(index)} onPress={() => setShown(index)}>
          <Photo small url={url} size={TILE} label={nameOf(index)} />
        </Tappable>
      ))}
      {shown !== null && (
        <Sheet open centred title={nameOf(shown)} onClose={() => setShown(null)} footer={steps}>
          <Photo url={urls[shown]} label={nameOf(shown)} fit="contain" style={{ aspectRatio: 4 / 5 }} />
        </Sheet>
      )}
    </View>
  );
}

function initialsOf(name) {
  const words = (name ?? '').trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  const letters = ends.map(([letter = '']) => letter.toUpperCase());
  // In a script without capitals, two letters would read as a word.
  return letters[0] === letters[0].toLowerCase() ? letters[0] : letters.join('');
}

export function Avatar({ name, url, size = 40 }) {
  if (url) return <Photo small url={url} size={size} style={{ borderRadius: size / 2 }} />;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-positive-fill"
      style={{ width: size, height: size }}
    >
      <Text
        variant="label"
        tone="positive"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: Math.round(size * 0.5) }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
