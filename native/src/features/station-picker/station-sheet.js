import { useTranslation } from 'react-i18next';
import { ChoiceRow, MenuGroup, SearchSheet, Sheet, Text } from '@/components';
import { useOnline } from '@/lib/connection';
import { useDuties } from './use-duties';

export const placeOf = ({ code, address }) => [code, address].filter(Boolean).join(' · ');

/** Picks a station of the team's election, or one of the `nearby` ones when the server is out of reach. */
export function StationSheet({ teamId, electionId, nearby = [], selected, onPick, ...sheet }) {
  const { t } = useTranslation('polling');
  const online = useOnline();
  // A phone can show a signal that carries nothing.
  const isCutOff = useDuties().error?.offline;
  const rowOf = (station) => ({
    label: station.name,
    hint: placeOf(station),
    checked: station.id === selected,
  });
  function pick(station) {
    sheet.onClose();
    onPick(station);
  }
  if (online && !isCutOff)
    return (
      <SearchSheet
        {...sheet}
        title={t('picker.choose')}
        call="searchTeamStations"
        input={{ teamId, electionId }}
        searchLabel={t('picker.search')}
        empty={{ icon: 'map-pin', title: t('picker.empty') }}
        rowOf={rowOf}
        onPick={pick}
      />
    );
  return (
    <Sheet {...sheet} title={t('picker.choose')}>
      <Text tone="muted">{t('picker.offline')}</Text>
      <MenuGroup>
        {nearby.map((station) => (
          <ChoiceRow key={station.id} {...rowOf(station)} onPress={() => pick(station)} />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
