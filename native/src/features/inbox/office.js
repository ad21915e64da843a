import { useTranslation } from 'react-i18next';
import { ChipGroup, Empty } from '@/components';
import { errorMessage } from '@/lib/api';
import { useSession } from '@/lib/session';

export const hasNoInbox = (query) => query.error?.code === 'no_inbox';

export function NoInbox({ error }) {
  const { t } = useTranslation('inbox');
  const isCandidate = useSession(({ user }) => user?.roles.includes('candidate'));
  const action = { label: t(isCandidate ? 'empty.askForSeat' : 'empty.askForRole'), href: '/role-request' };
  return <Empty icon="lock" title={t('empty.noInbox')} text={errorMessage(error)} action={action} />;
}

/** Chooses among the candidates whom someone aids and among their constituencies, where there are several. */
export function OfficeChoice({ office, offices, constituencyId, onChange }) {
  const { t } = useTranslation('inbox');
  const areas = office.areas.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      {offices.length > 1 && (
        <ChipGroup
          scroll
          label={t('office')}
          options={offices.map(({ profileId, name }) => ({ value: profileId, label: name, icon: 'user' }))}
          value={office.profileId}
          onChange={(profileId) => onChange({ profileId, constituencyId: undefined, assigneeId: undefined })}
        />
      )}
      {areas.length > 1 && (
        <ChipGroup
          scroll
          label={t('constituency')}
          options={[{ value: undefined, label: t('allAreas') }, ...areas]}
          value={constituencyId}
          onChange={(id) => onChange({ constituencyId: id })}
        />
      )}
    </>
  );
}

export function useOfficeLine(office) {
  const { t } = useTranslation('inbox');
  if (!office) return undefined;
  return office.isCandidate
    ? office.areas.map(({ name }) => name).join(', ')
    : t('aiding', { name: office.name });
}
