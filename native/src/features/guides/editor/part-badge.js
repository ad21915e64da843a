import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components';

const TONES = { blank: 'neutral', draft: 'attention', changed: 'attention', published: 'positive' };

export const publishedOf = ({ versions: [latest] }) => (latest?.body ? latest : null);

export function PartBadge({ part }) {
  const { t } = useTranslation('guides');
  const [settled, drafted] = publishedOf(part) ? ['published', 'changed'] : ['blank', 'draft'];
  const state = part.draft ? drafted : settled;
  return <StatusBadge tone={TONES[state]} label={t(`editor.state.${state}`)} />;
}
