import { useTranslation } from 'react-i18next';
import { Empty, MenuGroup, Row, Section } from '@/components';

/** Who is standing, in the order given, which is alphabetical. */
export function Ballot({ constituency, candidates }) {
  const { t } = useTranslation('elections');
  return (
    <Section title={t('ballot.title')}>
      {candidates.length === 0 && (
        <Empty compact icon="users" title={t('ballot.none')} text={t('ballot.noneText')} />
      )}
      <MenuGroup>
        {candidates.map(({ id, name, party, candidateProfileId, isWinner }) => (
          <Row
            key={id}
            icon={isWinner ? 'award' : 'user'}
            label={name}
            hint={party ?? t('noParty')}
            value={isWinner ? t('race.elected') : null}
            {...(candidateProfileId && { href: `/profiles/${candidateProfileId}` })}
          />
        ))}
        {candidates.length > 1 && (
          <Row
            icon="columns"
            label={t('ballot.compare')}
            href={`/constituencies/${constituency.id}/compare`}
          />
        )}
      </MenuGroup>
    </Section>
  );
}
