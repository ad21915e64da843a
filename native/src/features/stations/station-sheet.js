import { useTranslation } from 'react-i18next';
import { Button, Callout, Row, Sheet, Text, toast } from '@/components';
import { StationResults } from '@/features/elections/station-results';
import { chooseArea, chooseStation, useVoterPlan } from '@/features/elections/voter-plan';
import { StationFacts } from './station-card';
import { useOwnConstituency } from './use-own-constituency';

/** `station` carries its `constituencyName`. */
export function StationSheet({ election, station, onClose, onSaved }) {
  const { t } = useTranslation('stations');
  const own = useOwnConstituency(election.id);
  const { stations } = useVoterPlan();
  const elsewhere = own && own.id !== station.constituencyId;
  const saved = stations[election.id]?.id === station.id;

  function save() {
    // The distance would say where the voter stood.
    const { metres, constituencyName, ...facts } = station;
    if (own === null) chooseArea({ id: station.constituencyId, setId: election.setId });
    chooseStation(election.id, facts);
    toast(t('saved'), 'positive');
    onClose();
    onSaved?.();
  }

  const footer = election.status === 'upcoming' && !elsewhere && (
    <Button icon="bookmark" label={t(saved ? 'alreadySaved' : 'save')} disabled={saved} onPress={save} />
  );
  return (
    <Sheet open onClose={onClose} title={station.name} footer={footer}>
      {elsewhere && (
        <Callout
          tone="attention"
          title={t('other.title')}
          text={t('other.text', { theirs: station.constituencyName, yours: own.name })}
        />
      )}
      <StationResults stationId={station.id} />
      <StationFacts station={station}>
        <Row icon="flag" label={station.constituencyName} hint={t('fact.constituency')} />
      </StationFacts>
      <Text variant="caption" tone="muted" className="px-1">
        {t('checkAssigned')}
      </Text>
    </Sheet>
  );
}
