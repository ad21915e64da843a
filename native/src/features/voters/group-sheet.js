import { useTranslation } from 'react-i18next';
import { SearchSheet } from '@/components';

export const GROUP_ICONS = { block: 'grid', station: 'map-pin', tag: 'tag' };

/** Picks among a list's blocks, stations or tags. `chosen` is a name, or a list of them where several may be. */
export function GroupSheet({ ownerId, by, chosen, onPick, ...sheet }) {
  const { t } = useTranslation('voters');
  return (
    <SearchSheet
      {...sheet}
      open
      call="listVoterGroups"
      input={{ ownerId, by }}
      title={t(`groups.${by}.title`)}
      searchLabel={t('groups.search')}
      empty={{ icon: GROUP_ICONS[by], title: t(`groups.${by}.none`) }}
      rowOf={({ name, count }) => ({
        role: Array.isArray(chosen) ? 'checkbox' : 'radio',
        label: name,
        hint: t('count', { count }),
        checked: [chosen].flat().includes(name),
      })}
      onPick={({ name }) => onPick(name)}
    />
  );
}
