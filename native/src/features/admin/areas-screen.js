import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChipGroup,
  Field,
  FormError,
  MenuGroup,
  Row,
  Screen,
  Section,
  Text,
  toast,
  useConfirm,
} from '@/components';
import { errorMessage } from '@/lib/api';
import { formatDay } from '@/lib/format';
import { useAction } from '@/lib/query';
import { ElectionPicker } from './election-picker';
import { ADMIN, Loaded, useFreshCall } from './frames';

/** Picks another election, tries the change without writing, and asks with the outcome before making it. */
function AreaChange({ kind, call, inputFor, describe, accepts, children }) {
  const { t } = useTranslation('admin', { keyPrefix: `areas.${kind}` });
  const confirm = useConfirm();
  const [otherId, setOtherId] = useState(null);
  const change = useAction(call);

  async function run() {
    const input = inputFor(otherId);
    const text = describe(await change.mutateAsync({ ...input, dryRun: true }));
    if (!(await confirm({ title: t('question'), text, action: t('confirm'), danger: true }))) return;
    await change.mutateAsync(input);
    setOtherId(null);
    toast(t('done'));
  }

  return (
    <Section title={t('title')}>
      <Text tone="muted">{t('intro')}</Text>
      <ElectionPicker label={t('other')} value={otherId} onChange={setOtherId} accepts={accepts} />
      {children}
      <FormError message={change.error && errorMessage(change.error)} />
      <Button
        variant="secondary"
        label={t('check')}
        disabled={!otherId}
        reason={t('chooseFirst')}
        busy={change.isPending}
        // A failure shows above, as the action's error.
        onPress={() => run().catch(() => {})}
      />
    </Section>
  );
}

function Areas({ election: { id: electionId, setId, title, sharedWith } }) {
  const { t } = useTranslation('admin', { keyPrefix: 'areas' });
  const [matchBy, setMatchBy] = useState('code');
  const ways = ['code', 'name'].map((value) => ({ value, label: t(`link.by.${value}`) }));
  const describeLink = ({ matched, unmatched, renamed }) =>
    [
      t('link.outcome', { matched, unmatched }),
      ...renamed.map(([from, to]) => t('link.renamed', { from, to })),
    ].join('\n');

  return (
    <Screen title={t('title')} subtitle={title} access={ADMIN}>
      <Text tone="muted">{t('intro')}</Text>
      <MenuGroup title={t('shared')}>
        {sharedWith.map((other) => (
          <Row
            key={other.id}
            icon="link"
            label={other.title}
            hint={formatDay(other.date)}
            href={`/admin/elections/${other.id}`}
          />
        ))}
      </MenuGroup>
      <AreaChange
        kind="link"
        call="linkElections"
        inputFor={(sameAreasAs) => ({ electionId, sameAreasAs, matchBy })}
        describe={describeLink}
        accepts={(other) => other.setId !== setId}
      >
        <Field label={t('link.matchBy')}>
          <ChipGroup label={t('link.matchBy')} options={ways} value={matchBy} onChange={setMatchBy} />
        </Field>
      </AreaChange>
      <AreaChange
        kind="redraw"
        call="redrawAreas"
        inputFor={(replaces) => ({ electionId, replaces })}
        describe={(outcome) => t('redraw.outcome', outcome)}
        accepts={(other) => other.id !== electionId}
      />
    </Screen>
  );
}

export function AreasScreen() {
  const { t } = useTranslation('admin');
  const { electionId } = useLocalSearchParams();
  return (
    <Loaded title={t('areas.title')} query={useFreshCall('getElectionSetup', { electionId })}>
      {(election) => <Areas election={election} />}
    </Loaded>
  );
}
