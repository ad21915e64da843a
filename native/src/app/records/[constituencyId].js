export { ComparisonScreen as default } from '@/features/public-records/comparison-screen';
