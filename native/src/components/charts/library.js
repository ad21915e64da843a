export { BarChart as Bars, LineChart as Lines, PieChart as Slices } from 'react-native-gifted-charts';
