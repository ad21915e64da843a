import { useTranslation } from 'react-i18next';
import { MenuGroup, Row } from '@/components';

/** Final races whose winner is left to the administrator. */
export function UndecidedRaces({ races = [] }) {
  const { t } = useTranslation('admin');
  return (
    <MenuGroup title={t('setup.undecided')}>
      {races.map(({ id, name, electionTitle }) => (
        <Row
          key={id}
          icon="alert-circle"
          tone="attention"
          label={name}
          hint={electionTitle}
          href={`/admin/constituencies/${id}/ballot`}
        />
      ))}
    </MenuGroup>
  );
}
