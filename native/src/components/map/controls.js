import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../button';

export function Controls({ onZoom, onFit }) {
  const { t } = useTranslation('maps');
  return (
    <View className="absolute end-2 top-2 rounded-2xl border border-line bg-card">
      <IconButton icon="plus" label={t('zoomIn')} onPress={() => onZoom(2)} />
      <IconButton icon="minus" label={t('zoomOut')} onPress={() => onZoom(0.5)} />
      <IconButton icon="maximize" label={t('fit')} onPress={onFit} />
    </View>
  );
}
