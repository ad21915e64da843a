import { createContext, use, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const Action = createContext(null);

/** A screen or a sheet: the part of the app within which Enter has one meaning. */
export function EnterScope({ children }) {
  return <Action value={useRef(null)}>{children}</Action>;
}

export function useOnEnter(action) {
  const actionRef = use(Action);
  useEffect(() => {
    if (!actionRef) return undefined;
    actionRef.current = action;
    return () => {
      actionRef.current = null;
    };
  }, [actionRef, action]);
}

/** A one-line input's props. On a phone the return key only puts the keyboard away, so it must not send. */
export function useEnterProps() {
  const actionRef = use(Action);
  return Platform.OS === 'web' && { blurOnSubmit: false, onSubmitEditing: () => actionRef?.current?.() };
}
