import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useThemeVariables } from '@/lib/theme';
import { EnterScope } from './fields/enter-key';
import { Layer, usePlacement } from './layers';

const IOS_DISMISSAL = 250;
// Without this an iPhone held sideways turns the modal upright.
const ORIENTATIONS = ['portrait', 'landscape'];
let lastClosed = 0;

// iOS drops a modal that opens while another is closing.
function useTurn() {
  const [ready, setReady] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const wait = Math.min(IOS_DISMISSAL, lastClosed + IOS_DISMISSAL - Date.now());
    const timer = setTimeout(() => setReady(true), Math.max(0, wait));
    return () => {
      clearTimeout(timer);
      lastClosed = Date.now();
    };
  }, []);
  return ready;
}

const closeOnTap = (onClose) =>
  Platform.OS === 'web'
    ? { onClick: onClose }
    : { onStartShouldSetResponder: () => true, onResponderRelease: onClose };

function OverScrim({ onClose, isGuest, className, children }) {
  return (
    <View accessibilityViewIsModal={isGuest} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {/* A browser gives the first focus to whatever can take it, and a Pressable always can. */}
      <View aria-hidden {...closeOnTap(onClose)} className="absolute inset-0 bg-scrim" />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        <View pointerEvents="box-none" className={`flex-1 items-center ${className}`}>
          <EnterScope>{children}</EnterScope>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

function OwnModal({ label, ...props }) {
  const variables = useThemeVariables();
  const takesGuests = !usePlacement() && Platform.OS !== 'web';
  if (!useTurn()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={props.onClose}
    >
      <View className="flex-1" style={variables}>
        <OverScrim {...props} />
        {takesGuests && <Layer />}
      </View>
    </Modal>
  );
}

function OpenOverlay(props) {
  const isGuest = usePlacement() === 'guest';
  // A modal outlives its screen, so it would lie over whatever a push or an expired session opens.
  if (!useIsFocused()) return null;
  return isGuest ? <OverScrim isGuest {...props} /> : <OwnModal {...props} />;
}

/** A modal over a scrim. It is unmounted while closed, since an invisible one would swallow taps. */
export const Overlay = ({ open, ...props }) => (open ? <OpenOverlay {...props} /> : null);
