import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/components/overlay';
import { SheetTitle } from '@/components/sheet';
import { useColors } from '@/lib/theme';

export function ChooserSheet({ open, onClose, title, children }) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay open={open} onClose={onClose} label={title}>
      {/* Android gives a modal a window of its own, which needs its own gesture root. */}
      <GestureHandlerRootView pointerEvents="box-none" style={{ flex: 1, width: '100%' }}>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          topInset={top}
          onClose={onClose}
          backgroundStyle={{ backgroundColor: colors.page, borderRadius: 24 }}
          handleIndicatorStyle={{ backgroundColor: colors.faint }}
        >
          <BottomSheetScrollView>
            <SheetTitle title={title} onClose={onClose} />
            <View className="px-4" style={{ paddingBottom: bottom + 16 }}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}
