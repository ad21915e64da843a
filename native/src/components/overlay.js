import { KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { useThemeVariables } from '@/lib/theme';
import { EnterScope } from './fields/enter-key';

const closeOnTap = (onClose) =>
  Platform.OS === 'web'
    ? { onClick: onClose }
    : { onStartShouldSetResponder: () => true, onResponderRelease: onClose };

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
        {/* A browser gives the first focus to whatever can take it, and a Pressable always can. */}
        <View aria-hidden {...closeOnTap(onClose)} className="absolute inset-0 bg-scrim" />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
          <View pointerEvents="box-none" className={`flex-1 items-center ${className}`}>
            <EnterScope>{children}</EnterScope>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
