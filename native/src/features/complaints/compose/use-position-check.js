import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components';
import { viewAt } from '@/components/map/camera';
import { holds } from '@/components/map/shapes';
import { useOutline } from '../use-outline';

// About 500 metres. Outlines are simplified, and a road can be the border itself.
const LEEWAY = [-0.005, 0, 0.005];

const isNear = (geometry, lat, lng) =>
  LEEWAY.some((north) =>
    LEEWAY.some((east) => holds(geometry, viewAt({ lat: lat + north, lng: lng + east }, 0))),
  );

/** Questions a form's position when it lies well outside the area. `doubt` has the words, and nothing is refused. */
export function usePositionCheck(control, area) {
  const { t } = useTranslation('complaints');
  const confirm = useConfirm();
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const [outline] = useOutline(lat == null ? undefined : area.id);
  const isFar = outline && !isNear(outline.geometry, lat, lng);
  const doubt = isFar ? { title: t('pin.farTitle', area), text: t('pin.farText', area) } : null;
  const confirmPosition = () =>
    !doubt || confirm({ ...doubt, icon: 'map-pin', action: t('pin.keep'), cancel: t('pin.change') });
  return { doubt, confirmPosition };
}
