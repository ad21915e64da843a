import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/lib/theme';
import { IconButton } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

export function SheetTitle({ title, onClose }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 py-2 ps-5 pe-2">
      <Text variant="heading" level={2} className="flex-1 py-2">
        {title}
      </Text>
      <IconButton icon="x" label={t('close')} onPress={onClose} />
    </View>
  );
}

export function Sheet({ open, onClose, title, footer, scroll = true, centred, children }) {
  const { bottom } = useSafeAreaInsets();
  const floats = useIsWide() || centred;
  return (
    <Overlay
      open={open}
      onClose={onClose}
      label={title}
      className={floats ? 'justify-center p-4' : 'justify-end'}
    >
      <View
        className={`max-h-[85%] w-full max-w-[520px] overflow-hidden border border-line bg-page ${floats ? 'rounded-3xl' : 'rounded-t-3xl'} ${scroll ? '' : 'h-[640px]'}`}
        style={{ paddingBottom: floats ? 0 : bottom }}
      >
        <SheetTitle title={title} onClose={onClose} />
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            className="shrink grow-0"
            contentContainerClassName="gap-3 px-4 pb-4"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 border-t border-line px-4 pb-4 pt-3">{footer}</View> : null}
      </View>
    </Overlay>
  );
}
