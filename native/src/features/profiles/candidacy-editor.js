import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuGroup, Row, Section, Text, Toggle, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { AreaPicker } from '@/features/areas/area-picker';
import { useAction } from '@/lib/query';

const showingFailure = { onError: showFailure };

export function CandidacyEditor({ profile: { id: profileId, candidacies } }) {
  const { t } = useTranslation('profiles');
  const confirm = useConfirm();
  const [picking, setPicking] = useState(false);
  const link = useAction('addCandidacy', showingFailure);
  const end = useAction('endCandidacy', showingFailure);

  async function askToEnd({ id, constituencyName }) {
    const question = {
      danger: true,
      title: t('candidacy.endTitle', { name: constituencyName }),
      text: t('candidacy.endText'),
      action: t('candidacy.endNow'),
    };
    if (await confirm(question)) end.mutate({ candidacyId: id });
  }
  function add({ id }) {
    if (!candidacies.some(({ constituencyId }) => constituencyId === id))
      link.mutate({ profileId, constituencyId: id });
  }

  return (
    <Section title={t('candidacy.title')}>
      <Text tone="muted">{t('candidacy.hint')}</Text>
      {candidacies.map((candidacy) => (
        <MenuGroup key={candidacy.id}>
          <Row icon="map-pin" label={candidacy.constituencyName} />
          <Toggle
            label={t('holdsOffice')}
            value={candidacy.holdsOffice}
            onChange={(holdsOffice) =>
              link.mutate({ profileId, constituencyId: candidacy.constituencyId, holdsOffice })
            }
          />
          <Row tone="danger" icon="x-circle" label={t('candidacy.end')} onPress={() => askToEnd(candidacy)} />
        </MenuGroup>
      ))}
      <Button variant="secondary" icon="plus" label={t('candidacy.add')} onPress={() => setPicking(true)} />
      <AreaPicker
        open={picking}
        onClose={() => setPicking(false)}
        onPick={add}
        title={t('candidacy.add')}
        selected={[]}
      />
    </Section>
  );
}
