import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Empty,
  MenuGroup,
  ProgressBar,
  QueryState,
  Row,
  Screen,
  StatusBadge,
  Text,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { ADMIN, useFreshCall } from '@/features/admin/frames';
import { useAction } from '@/lib/query';
import { LanguageChips } from './language-chips';
import { labelOf } from './text-label';

const TONES = { missing: 'neutral', outdated: 'danger', model: 'attention', current: 'positive' };
const GROUPS = { election: 'electionTitle', keyDate: 'guides:dates.title', guidePart: 'guides:guide.title' };

function Texts({ electionId, texts, languages }) {
  const { t } = useTranslation('translations');
  const [chosen, setChosen] = useState(null);
  const language = languages.includes(chosen) ? chosen : languages[0];
  const stateOf = (text) => text.translations.find((each) => each.language === language)?.state;
  const done = texts.filter((text) => ['current', 'model'].includes(stateOf(text))).length;
  const progress = t('progress', { done, total: texts.length });
  const rowOf = (text) => (
    <Row
      key={text.subjectId}
      label={labelOf(t, text)}
      right={<StatusBadge tone={TONES[stateOf(text)]} label={t(`state.${stateOf(text)}`)} />}
      href={`/admin/elections/${electionId}/translate?language=${language}&subjectId=${encodeURIComponent(text.subjectId)}`}
    />
  );
  return (
    <>
      <LanguageChips label={t('into')} languages={languages} value={language} onChange={setChosen} />
      <Card>
        <Text variant="strong">{progress}</Text>
        <ProgressBar value={done / texts.length} label={progress} />
        <Text tone="muted">{t('intro')}</Text>
      </Card>
      {Object.entries(GROUPS).map(([kind, title]) => (
        <MenuGroup key={kind} title={t(title)}>
          {texts.filter((text) => text.kind === kind).map(rowOf)}
        </MenuGroup>
      ))}
    </>
  );
}

function Overview({ electionId, writtenIn, languages, texts }) {
  const { t } = useTranslation('translations');
  const setLanguage = useAction('setOriginalLanguage', { onError: showFailure });
  const others = languages.filter((language) => language !== writtenIn);
  return (
    <>
      {others.length ? (
        <Texts electionId={electionId} texts={texts} languages={others} />
      ) : (
        <Empty compact icon="globe" title={t('oneLanguage')} />
      )}
      <MenuGroup>
        <Row
          icon="type"
          label={t('names.title')}
          hint={t('names.hint')}
          href={`/admin/elections/${electionId}/names`}
        />
      </MenuGroup>
      <LanguageChips
        label={t('writtenIn')}
        languages={languages}
        value={writtenIn}
        onChange={(language) => setLanguage.mutate({ electionId, language })}
      />
    </>
  );
}

export function TranslationsScreen() {
  const { t } = useTranslation('translations');
  const { electionId } = useLocalSearchParams();
  const query = useFreshCall('getTranslations', { electionId });
  return (
    <Screen access={ADMIN} title={t('title')} subtitle={query.data?.title} onRefresh={query.refetch}>
      <QueryState query={query}>{(data) => <Overview electionId={electionId} {...data} />}</QueryState>
    </Screen>
  );
}
