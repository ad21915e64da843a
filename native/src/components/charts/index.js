export { BarChart, StackedBarChart } from './bar-chart';
export { useSeriesColors } from './colors';
export { DonutChart } from './donut-chart';
export { LineChart } from './line-chart';
