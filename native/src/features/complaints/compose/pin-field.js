import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, useField } from '@/components';
import { GeoMap } from '@/components/map';
import { useOutline } from '../use-outline';

function PinSheet({ areas, start, onPick, onClose }) {
  const { t } = useTranslation('complaints');
  const [pin, setPin] = useState(start);
  const footer = (
    <Button label={t('pin.use')} disabled={!pin} reason={t('pin.how')} onPress={() => onPick(pin)} />
  );
  return (
    <Sheet open scroll={false} title={t('pin.title')} onClose={onClose} footer={footer}>
      <GeoMap
        label={t('pin.map')}
        areas={areas}
        selectedArea={areas[0]}
        selectedPin={pin}
        onPressSpot={setPin}
      />
    </Sheet>
  );
}

/** Sets the form's `lat` and `lng` by a tap on the area's map. An area without a boundary has nothing to tap on. */
export function PinField({ control, areaId }) {
  const { t } = useTranslation('complaints');
  const lat = useField({ control, name: 'lat' });
  const lng = useField({ control, name: 'lng' });
  const [open, setOpen] = useState(false);
  const areas = useOutline(areaId);
  if (!areas.length) return null;
  const position = lat.value == null ? undefined : { lat: lat.value, lng: lng.value };

  function pick(pin) {
    lat.onChange(Number(pin.lat.toFixed(6)));
    lng.onChange(Number(pin.lng.toFixed(6)));
    setOpen(false);
  }

  return (
    <>
      <Button
        small
        variant="secondary"
        icon="map"
        label={t(position ? 'pin.move' : 'pin.drop')}
        onPress={() => setOpen(true)}
      />
      {open && <PinSheet areas={areas} start={position} onPick={pick} onClose={() => setOpen(false)} />}
    </>
  );
}
