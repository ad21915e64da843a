import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useThemeVariables } from '@/lib/theme';

/** A modal over a scrim. It is unmounted while closed, since an invisible one would swallow taps. */
export function Overlay({ open, onClose, label, className, children }) {
  const variables = useThemeVariables();
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[{ flex: 1 }, variables]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim" />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
          <View pointerEvents="box-none" className={`flex-1 items-center ${className}`}>
            {children}
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
