import { LIMITS } from '@election-platform/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Field, IconButton, MenuGroup, Row, useField } from '@/components';
import { errorMessage } from '@/lib/api';
import { pickDocuments } from '@/lib/files';
import { newId } from '@/lib/ids';
import { useInterruptedPhotos, usePickPhotos } from '@/lib/photos/interrupted';

const TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];

/** Its value is a list of `{ id, file }`. The id makes a repeated upload harmless. */
export function ProofsField({ control, name, hint }) {
  const { t } = useTranslation('accounts');
  const { value: proofs, onChange, error } = useField({ control, name });
  const [failure, setFailure] = useState(null);
  const limit = LIMITS.photosPerItem - proofs.length;
  const keep = (files) => onChange([...proofs, ...files.map((file) => ({ id: newId(), file }))]);
  const pickPhotos = usePickPhotos();
  useInterruptedPhotos(keep);

  function add(picking) {
    setFailure(null);
    picking.then(keep, setFailure);
  }

  return (
    <Field
      label={t('requests.proofs')}
      aside={t('common:photos.count', { number: proofs.length, max: LIMITS.photosPerItem })}
      hint={hint}
      error={failure ? errorMessage(failure) : error}
    >
      <MenuGroup>
        {proofs.map(({ id, file }) => (
          <Row
            key={id}
            icon="paperclip"
            label={file.name}
            right={
              <IconButton
                icon="x"
                tone="muted"
                label={t('requests.removeProof', { name: file.name })}
                className="-my-2 -me-2"
                onPress={() => onChange(proofs.filter((proof) => proof.id !== id))}
              />
            }
          />
        ))}
      </MenuGroup>
      {limit > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            variant="secondary"
            icon="file-plus"
            label={t('requests.addFile')}
            className="grow"
            onPress={() => add(pickDocuments({ types: TYPES, limit }))}
          />
          <Button
            small
            variant="secondary"
            icon="camera"
            label={t('common:photos.camera')}
            className="grow"
            onPress={() => add(pickPhotos({ source: 'camera', limit }))}
          />
        </View>
      )}
    </Field>
  );
}
