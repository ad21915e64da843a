import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, MenuGroup, PagedList, Row, Segmented, Sheet, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { formatNumber } from '@/lib/format';
import { useAction, usePagedCall } from '@/lib/query';
import { CallButton } from '../people';

function OpenRehearsal({ at, manages }) {
  const { t } = useTranslation('polling');
  const confirm = useConfirm();
  const [listing, setListing] = useState(false);
  const [completed, setCompleted] = useState(false);
  const query = usePagedCall('listRehearsers', { ...at, completed, limit: 50 });
  const clear = useAction('clearRehearsal', {
    onError: showFailure,
    onSuccess: () => router.setParams({ rehearsal: undefined }),
  });
  async function askToClear() {
    if (
      await confirm({
        title: t('rehearsal.title'),
        text: t('rehearsal.clearText'),
        action: t('rehearsal.clear'),
        danger: true,
      })
    )
      clear.mutate(at);
  }
  const page = query.firstPage;
  const progress =
    page &&
    t('rehearsal.completedOf', {
      completed: formatNumber(page.completedCount),
      posted: formatNumber(page.postedCount),
    });
  const options = [
    { value: false, label: t('rehearsal.unfinished') },
    { value: true, label: t('rehearsal.stages.completed') },
  ];
  return (
    <>
      <MenuGroup title={t('rehearsal.title')}>
        <Row icon="user-check" label={t('rehearsal.who')} hint={progress} onPress={() => setListing(true)} />
        <Row
          icon="eye"
          label={t('rehearsal.watch')}
          onPress={() => router.setParams({ view: 'board', rehearsal: 'true', state: undefined })}
        />
        {manages && <Row icon="trash-2" tone="danger" label={t('rehearsal.clear')} onPress={askToClear} />}
      </MenuGroup>
      <Sheet open={listing} scroll={false} title={t('rehearsal.who')} onClose={() => setListing(false)}>
        <PagedList
          query={query}
          header={
            <Segmented
              label={t('rehearsal.who')}
              options={options}
              value={completed}
              onChange={setCompleted}
            />
          }
          empty={{ icon: 'users', title: t('rehearsal.nobody') }}
          renderItem={({ item }) => (
            <Card padded={false}>
              <Row
                label={item.name}
                hint={t(`rehearsal.stages.${item.stage}`)}
                right={<CallButton person={item} />}
              />
            </Card>
          )}
        />
      </Sheet>
    </>
  );
}

export function Rehearsal({ at, isOpen, manages }) {
  const { t } = useTranslation('polling');
  const confirm = useConfirm();
  const start = useAction('startRehearsal', { onError: showFailure });
  if (isOpen) return <OpenRehearsal at={at} manages={manages} />;
  async function askToStart() {
    if (
      await confirm({
        title: t('rehearsal.title'),
        text: t('rehearsal.startText'),
        action: t('rehearsal.start'),
      })
    )
      start.mutate(at);
  }
  return (
    <MenuGroup title={t('rehearsal.title')}>
      {manages && (
        <Row icon="repeat" label={t('rehearsal.start')} hint={t('rehearsal.text')} onPress={askToStart} />
      )}
    </MenuGroup>
  );
}
