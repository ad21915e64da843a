import { useTranslation } from 'react-i18next';
import { Callout, MenuGroup, Row, Section, StatusBadge } from '@/components';

const STANCE_TONES = {
  working: 'positive',
  workDone: 'positive',
  credited: 'positive',
  claimed: 'attention',
  declined: 'danger',
};

/** A seat's representatives. On a complaint's page each has a `stance`, and leads to their profile. */
export function Recipients({ title, recipients, children }) {
  const { t } = useTranslation('complaints');
  if (!recipients.length) {
    return (
      <Section title={title}>
        <Callout title={t('recipients.none')} text={t('recipients.noneText')} />
      </Section>
    );
  }
  return (
    <MenuGroup title={title}>
      {recipients.map(({ profileId, name, holdsOffice, stance }) => (
        <Row
          key={profileId}
          icon={holdsOffice ? 'award' : 'user'}
          label={name}
          hint={t(holdsOffice ? 'recipients.holder' : 'recipients.candidate')}
          href={stance && `/profiles/${profileId}`}
          right={
            stance && (
              <StatusBadge tone={STANCE_TONES[stance]} label={t([`stance.${stance}`, 'stance.answered'])} />
            )
          }
        />
      ))}
      {children}
    </MenuGroup>
  );
}
