import { MINUTE } from '@election-platform/contract/limits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  PagedList,
  Screen,
  StatusBadge,
  Tappable,
  Text,
  toast,
  useConfirm,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { formatDateTime, formatNumber, formatPercent } from '@/lib/format';
import { useAction, usePagedCall } from '@/lib/query';
import { ReasonButton } from './reason-button';

function Decisions({ burstId }) {
  const { t } = useTranslation('supports');
  const confirm = useConfirm();
  const keeping = useAction('keepSupportBurst', {
    onSuccess: () => toast(t('bursts.kept')),
    onError: showFailure,
  });
  async function keep() {
    const question = { title: t('bursts.keepTitle'), text: t('bursts.keepText'), action: t('bursts.keep') };
    if (await confirm({ ...question, icon: 'check' })) keeping.mutate({ burstId });
  }
  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      <Button
        small
        className="grow"
        variant="secondary"
        icon="check"
        label={t('bursts.keep')}
        busy={keeping.isPending}
        onPress={keep}
      />
      <ReasonButton
        name="voidBurst"
        icon="slash"
        variant="danger"
        call="voidSupportBurst"
        input={{ burstId }}
      />
    </View>
  );
}

function BurstCard({ burst }) {
  const { t } = useTranslation('supports');
  const { size, startsAt, endsAt } = burst;
  const minutes = Math.max(1, Math.ceil((Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE));
  const facts = [
    [t('bursts.share'), formatPercent(size / Math.max(size, burst.supportCount, 1), 0)],
    [t('figures.residentCount'), formatNumber(burst.residentCount)],
    [t('figures.confirmedCount'), formatNumber(burst.confirmedCount)],
  ];
  return (
    <Card role="article">
      <StatusBadge
        tone={burst.ofNewAccounts ? 'attention' : 'neutral'}
        label={t(burst.ofNewAccounts ? 'bursts.ofNewAccounts' : 'bursts.ofOlderAccounts')}
      />
      <Text variant="title">{t('bursts.size', { count: size })}</Text>
      <Text tone="muted">
        {[t('bursts.within', { count: minutes }), formatDateTime(startsAt)].join(' · ')}
      </Text>
      <Tappable href={`/complaints/${burst.complaintId}`} className="-my-1 min-h-11 justify-center">
        <Text variant="strong" tone="positive">
          {burst.title}
        </Text>
      </Tappable>
      <View className="gap-2 rounded-xl bg-page p-3">
        {facts.map(([label, value]) => (
          <View key={label} className="flex-row justify-between gap-3">
            <Text tone="muted" className="shrink">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
        ))}
      </View>
      <Decisions burstId={burst.id} />
    </Card>
  );
}

function Bursts() {
  const { t } = useTranslation('supports');
  const bursts = usePagedCall('listSupportBursts', {}, { persist: false });
  return (
    <PagedList
      query={bursts}
      header={bursts.items.length > 0 && <Text tone="muted">{t('bursts.how')}</Text>}
      empty={{ icon: 'activity', title: t('bursts.empty'), text: t('bursts.emptyText') }}
      renderItem={({ item }) => <BurstCard key={item.id} burst={item} />}
    />
  );
}

export function BurstsScreen() {
  const { t } = useTranslation('supports');
  return (
    <Screen title={t('bursts.title')} access={['admin']} scroll={false}>
      <Bursts />
    </Screen>
  );
}
