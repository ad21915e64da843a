import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { PhoneMap } from './phone-map';
import { SvgMap } from './svg-map';

const START_DEADLINE = 15_000;

/** Android's own map crashes without a Google key, and never starts without Play services. */
export function Engine(props) {
  const possible = Platform.OS === 'ios' || Constants.expoConfig?.extra?.androidMaps;
  const [state, setState] = useState(possible ? 'starting' : 'unavailable');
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
