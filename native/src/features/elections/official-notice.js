import { useTranslation } from 'react-i18next';
import { Icon, Tappable, Text } from '@/components';
import { useOperator } from './use-operator';

/** The gold bar for every screen of official data. It says who runs the service, and opens the sources. */
export function OfficialNotice({ electionId }) {
  const { t } = useTranslation('elections');
  const operator = useOperator();
  const kind = operator?.isAuthority ? 'authority' : 'independent';
  return (
    <Tappable
      href={electionId ? `/about?electionId=${electionId}` : '/about'}
      className="min-h-11 flex-row items-center gap-2 rounded-xl bg-accent px-3 py-1.5"
    >
      <Text variant="caption" tone="onAccent" className="flex-1">
        {t(`notice.${operator?.name ? kind : 'unnamed'}`, { name: operator?.name })}
      </Text>
      <Icon name="chevron-right" size={14} tone="onAccent" />
    </Tappable>
  );
}
