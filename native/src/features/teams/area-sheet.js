import { useTranslation } from 'react-i18next';
import { Button, SearchSheet } from '@/components';

/** Picks one of the areas that the `members` or the `tasks` of the caller's branch have. */
export function AreaSheet({ teamId, of, selected, noneLabel, onPick, ...sheet }) {
  const { t } = useTranslation('teams');
  function pick(name) {
    sheet.onClose();
    onPick(name);
  }
  return (
    <SearchSheet
      {...sheet}
      call="listTeamAreas"
      input={{ teamId, of }}
      title={t('areas.choose')}
      searchLabel={t('areas.search')}
      empty={{ icon: 'map-pin', title: t('areas.none') }}
      footer={noneLabel && <Button variant="secondary" label={noneLabel} onPress={() => pick(null)} />}
      rowOf={({ name, count }) => ({
        label: name,
        hint: t(`areas.${of}`, { count }),
        checked: name === selected,
      })}
      onPick={({ name }) => pick(name)}
    />
  );
}
