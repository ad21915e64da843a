import { LIMITS } from '@election-platform/contract/limits';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { errorMessage } from '@/lib/api';
import { useInterruptedPhotos, usePickPhotos } from '@/lib/photos/interrupted';
import { Button } from '../button';
import { Icon } from '../icon';
import { Photo, TILE } from '../photo';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { Field, useField } from './field';

function AddTile({ icon, label, ...props }) {
  return (
    <Tappable
      className="items-center justify-center gap-1 rounded-xl border border-dashed border-faint bg-card px-1.5"
      style={{ minWidth: TILE, minHeight: TILE }}
      {...props}
    >
      <Icon name={icon} size={20} tone="positive" />
      <Text variant="tag" tone="muted">
        {label}
      </Text>
    </Tappable>
  );
}

function PickedTile({ photo, number, onRemove }) {
  const { t } = useTranslation();
  return (
    <View>
      <Photo url={photo.uri} size={TILE} label={t('photos.attached', { number })} />
      <Tappable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        className="absolute end-0 top-0 h-11 w-11 items-end p-1"
      >
        <View className="rounded-full bg-brand-deep p-1">
          <Icon name="x" size={14} tone="onBrand" />
        </View>
      </Tappable>
    </View>
  );
}

export function PhotosField({ control, name, label, hint, max = LIMITS.photosPerItem }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ control, name });
  const [failure, setFailure] = useState(null);
  const [busy, setBusy] = useState(false);
  const photos = value ?? [];
  const keep = (picked) => onChange([...photos, ...picked].slice(0, max));
  const pickPhotos = usePickPhotos();
  useInterruptedPhotos(keep);

  async function add(source) {
    setFailure(null);
    // Some browsers never say that their picker was closed, so the tiles stay usable meanwhile.
    setBusy(Platform.OS !== 'web');
    await pickPhotos({ source, limit: max - photos.length, onUnreadable: setFailure }).then(keep, setFailure);
    setBusy(false);
  }

  return (
    <Field
      label={label}
      aside={max > 1 && t('photos.count', { number: photos.length, max })}
      hint={hint}
      error={failure ? errorMessage(failure) : error}
    >
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <PickedTile
            key={photo.id}
            photo={photo}
            number={index + 1}
            onRemove={() => onChange(photos.filter((other) => other !== photo))}
          />
        ))}
        {photos.length < max && (
          <>
            <AddTile icon="camera" label={t('photos.camera')} disabled={busy} onPress={() => add('camera')} />
            <AddTile
              icon="image"
              label={t('photos.library', { count: max })}
              disabled={busy}
              onPress={() => add('library')}
            />
          </>
        )}
      </View>
      {failure?.code === 'camera_denied' && (
        <Button small variant="quiet" label={t('openSettings')} onPress={openSettings} />
      )}
    </Field>
  );
}
