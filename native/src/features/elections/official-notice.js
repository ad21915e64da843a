import { useTranslation } from 'react-i18next';
import { Icon, Tappable, Text } from '@/components';
import { useOperator } from './use-operator';

/** The gold bar for every screen of official data. It says who runs the service, and opens the sources. A `quiet` one is a footnote. */
export function OfficialNotice({ electionId, quiet }) {
  const { t } = useTranslation('elections');
  const operator = useOperator();
  const kind = operator?.isAuthority ? 'authority' : 'independent';
  const tone = quiet ? 'muted' : 'onAccent';
  return (
    <Tappable
      href={electionId ? `/about?electionId=${electionId}` : '/about'}
      className={`min-h-11 flex-row items-center gap-2 rounded-xl py-1.5 ${quiet ? '-my-2 px-1' : 'bg-accent px-3'}`}
    >
      <Text variant="caption" tone={tone} className="flex-1">
        {t(`notice.${operator?.name ? kind : 'unnamed'}`, { name: operator?.name })}
      </Text>
      <Icon name="chevron-right" size={14} tone={tone} />
    </Tappable>
  );
}
