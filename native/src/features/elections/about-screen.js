import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Card, MenuGroup, QueryState, Row, Screen, Section, Text } from '@/components';
import { useCall, usePagedCall } from '@/lib/query';
import { LinkRow, PlainPageRow } from './source-row';

const METHODS = ['winners', 'turnout', 'majority', 'change', 'equal'];

function Operator({ name, isAuthority, contact, url }) {
  const { t } = useTranslation('elections');
  return (
    <>
      <Callout
        title={name ? t('about.runBy', { name }) : t('about.unnamed')}
        text={t(isAuthority ? 'about.authority' : 'about.independent')}
      />
      <Callout title={t('about.cannotTitle')} text={t('about.cannot')} />
      <MenuGroup>
        {contact && <Row icon="mail" label={t('about.contact')} hint={contact} />}
        {url && <LinkRow icon="globe" label={t('about.website')} hint={url} url={url} />}
        <PlainPageRow />
      </MenuGroup>
    </>
  );
}

function Sources({ electionId }) {
  const { t } = useTranslation('elections');
  const one = useCall('getElection', { electionId }, { enabled: Boolean(electionId) });
  const all = usePagedCall('listElections', {}, { enabled: !electionId });
  const elections = electionId ? [one.data].filter(Boolean) : all.items;
  return (
    <>
      <MenuGroup title={t('about.sources')}>
        {elections.map(({ id, title, sourceName, sourceUrl }) => (
          <LinkRow
            key={id}
            icon="link"
            label={title}
            hint={sourceName ?? sourceUrl ?? t('source.none')}
            url={sourceUrl}
          />
        ))}
      </MenuGroup>
      {!electionId && all.hasNextPage && (
        <Button small variant="quiet" label={t('about.earlier')} onPress={all.loadMore} />
      )}
    </>
  );
}

export function AboutScreen() {
  const { t } = useTranslation('elections');
  const { electionId } = useLocalSearchParams();
  return (
    <Screen title={t('about.title')}>
      <QueryState query={useCall('getOperator')}>{(operator) => <Operator {...operator} />}</QueryState>
      <Sources electionId={electionId} />
      <Section title={t('about.methods')}>
        <Card className="gap-3">
          {METHODS.map((key) => (
            <Text key={key}>{t(`about.method.${key}`)}</Text>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
