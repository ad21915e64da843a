// Stands in for global.css. NativeWind leaves React Native's components unstyled under Jest unless this is loaded.
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(JSON.parse(process.env.PHONE_STYLES));
