import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ChipGroup } from '@/components';
import { MemberPicker } from '@/features/teams/member-picker';

/** Sets `assignedMemberId` to a joined member of any of the office's teams. `known` names the starting value. */
export function AssigneeField({ office: { teams }, known, ...picker }) {
  const { t } = useTranslation('inbox');
  const [teamId, setTeamId] = useState(teams[0]?.id);
  if (!teamId) return <Callout tone="attention" text={t('form.noTeam')} />;
  const options = teams.map((team) => ({ value: team.id, label: team.name }));
  return (
    <>
      {teams.length > 1 && (
        <ChipGroup label={t('form.team')} options={options} value={teamId} onChange={setTeamId} />
      )}
      <MemberPicker joinedOnly name="assignedMemberId" teamId={teamId} known={[known]} {...picker} />
    </>
  );
}
