import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FeedRow,
  PagedList,
  Screen,
  Sheet,
  StatusBadge,
  SubmitButton,
  SwitchField,
  Text,
  TextField,
  useConfirm,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { useCallForm } from '@/lib/form';
import { formatAge } from '@/lib/format';
import { useAction, usePagedCall } from '@/lib/query';

function stateOf({ paused, fetchedAt, error, articleCount }) {
  if (paused) return ['paused', 'neutral'];
  if (error) return ['failed', 'danger'];
  if (!fetchedAt) return ['fetching', 'attention'];
  return articleCount ? ['working', 'positive'] : ['empty', 'attention'];
}

function SourceRow({ source, onPress }) {
  const { t } = useTranslation('news');
  const [state, tone] = stateOf(source);
  return (
    <FeedRow
      icon="rss"
      title={source.name}
      detail={source.feedUrl}
      meta={source.fetchedAt && formatAge(source.fetchedAt)}
      onPress={onPress}
    >
      <StatusBadge label={t(`sources.${state}`)} tone={tone} />
      {source.error && (
        <Text tone="danger" className="w-full">
          {source.error}
        </Text>
      )}
    </FeedRow>
  );
}

function SourceSheet({
  source: { id: sourceId, name = '', feedUrl = '', paused, articleCount, version },
  onClose,
}) {
  const { t } = useTranslation('news');
  const confirm = useConfirm();
  const call = sourceId ? 'updateNewsSource' : 'addNewsSource';
  const form = useCallForm(call, { defaultValues: { sourceId, name, feedUrl, paused, version } });
  const save = useAction(call, { onSuccess: onClose });
  const remove = useAction('removeNewsSource', {
    onSuccess: onClose,
    onError: showFailure,
  });

  async function send(input) {
    const question = {
      title: t('sources.moveTitle'),
      text: t('sources.moveText'),
      action: t('sources.move'),
    };
    const losesArticles = articleCount > 0 && input.feedUrl !== feedUrl;
    if (!losesArticles || (await confirm(question))) await save.mutateAsync(input);
  }

  async function askToRemove() {
    const question = {
      danger: true,
      title: t('sources.removeTitle', { name }),
      text: t('sources.removeText'),
      action: t('sources.remove'),
    };
    if (await confirm(question)) remove.mutate({ sourceId });
  }

  return (
    <Sheet open onClose={onClose} title={t(sourceId ? 'sources.edit' : 'sources.add')}>
      <TextField control={form.control} name="name" label={t('sources.name')} />
      <TextField control={form.control} name="feedUrl" kind="url" label={t('sources.feedUrl')} />
      {sourceId && <SwitchField control={form.control} name="paused" label={t('sources.pause')} />}
      <SubmitButton form={form} label={t('sources.save')} onPress={form.submit(send)} />
      {sourceId && (
        <Button variant="quiet" icon="trash-2" label={t('sources.removeThis')} onPress={askToRemove} />
      )}
    </Sheet>
  );
}

const whileFetching = ({ state }) =>
  state.data?.pages.some(({ items }) => items.some((source) => stateOf(source)[0] === 'fetching')) && 1000;

export function NewsSourcesScreen() {
  const { t } = useTranslation('news');
  const [editing, setEditing] = useState(null);
  const sources = usePagedCall('listNewsSources', {}, { refetchInterval: whileFetching });
  return (
    <Screen
      title={t('sources.title')}
      access={['admin']}
      scroll={false}
      footer={<Button icon="plus" label={t('sources.add')} onPress={() => setEditing({})} />}
    >
      <PagedList
        query={sources}
        renderItem={({ item }) => <SourceRow source={item} onPress={() => setEditing(item)} />}
        empty={{ icon: 'rss', title: t('sources.none'), text: t('sources.next') }}
      />
      {editing && <SourceSheet source={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
