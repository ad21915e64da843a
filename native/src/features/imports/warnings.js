import { Callout } from '@/components';

export function Warnings({ warnings }) {
  return warnings.map((warning) => <Callout key={warning} tone="attention" text={warning} />);
}
