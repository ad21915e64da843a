import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components';
import { useMyTeam } from '@/features/teams/use-my-teams';
import { dial } from '@/lib/share';

/** Dials the nearest lead, whose number is kept on the device for when there is no data signal. */
export function CallLead({ teamId, variant = 'secondary' }) {
  const { t } = useTranslation('reports');
  const lead = useMyTeam(teamId)?.lead;
  if (!lead) return null;
  if (!lead.phone) return <Text>{t('noPhone', { name: lead.name })}</Text>;
  return (
    <Button
      variant={variant}
      icon="phone"
      label={t('callAt', { name: lead.name, phone: lead.phone })}
      onPress={() => dial(lead.phone)}
    />
  );
}
