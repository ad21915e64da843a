import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { PhoneMap } from './phone-map';
import { SvgMap } from './svg-map';

const START_DEADLINE = 15_000;

export const hasStreetMap = () => Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.androidMaps);

/** Android's own map crashes without a Google key, and never starts without Play services. */
export function Engine(props) {
  const [state, setState] = useState(hasStreetMap() ? 'starting' : 'unavailable');
  useEffect(() => {
    if (state !== 'starting') return undefined;
    const timer = setTimeout(() => setState('unavailable'), START_DEADLINE);
    return () => clearTimeout(timer);
  }, [state]);
  return state === 'unavailable' ? (
    <SvgMap {...props} />
  ) : (
    <PhoneMap {...props} ready={state === 'ready'} onReady={() => setState('ready')} />
  );
}
