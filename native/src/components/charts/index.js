// Apart from the kit's index, so that only the screens with a chart load the library.
export { BarChart, StackedBarChart } from './bar-chart';
export { useSeriesColors } from './colors';
export { DonutChart } from './donut-chart';
export { LineChart } from './line-chart';
