import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Section, Text, toast } from '@/components';
import { useCall } from '@/lib/query';
import { ComplaintRow } from '../complaint-row';
import { useSupport } from '../use-support';

function distanceOf(t, metres) {
  if (metres === null) return null;
  return metres < 1000
    ? t('similar.metres', { count: metres })
    : t('similar.kilometres', { count: Math.round(metres / 1000) });
}

function Match({ complaint }) {
  const { t } = useTranslation('complaints');
  const { support, onItsWay } = useSupport(complaint);
  const { supportBlocker } = complaint;

  async function supportInstead() {
    if (!(await support())) return;
    toast(t('similar.draftKept'));
    router.replace(`/complaints/${complaint.id}`);
  }

  return (
    <View className="rounded-2xl bg-card">
      <ComplaintRow complaint={complaint} note={distanceOf(t, complaint.metres)} />
      <Button
        small
        variant="secondary"
        icon="thumbs-up"
        className="px-4 pb-4"
        label={t('similar.support')}
        busy={onItsWay}
        disabled={Boolean(supportBlocker)}
        reason={supportBlocker && t(`support.blocked.${supportBlocker}`)}
        onPress={supportInstead}
      />
    </View>
  );
}

/** A help, never a gate: without a signal or a match it shows nothing. */
export function SimilarComplaints({ draft: { constituencyId, title, category, lat, lng } }) {
  const { t } = useTranslation('complaints');
  const input = { constituencyId, title, category, ...(lat != null && { lat, lng }) };
  const { data } = useCall('findSimilarComplaints', input, { persist: false });
  if (!data?.items.length) return null;
  return (
    <Section title={t('similar.title')}>
      <Text tone="muted" className="px-1">
        {t('similar.text')}
      </Text>
      {data.items.map((complaint) => (
        <Match key={complaint.id} complaint={complaint} />
      ))}
    </Section>
  );
}
