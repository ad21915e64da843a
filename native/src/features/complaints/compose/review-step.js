import { PETITION_THRESHOLD } from '@election-platform/contract/complaint-rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout, Gallery, MenuGroup, Row, Section, Text } from '@/components';
import { useCall } from '@/lib/query';
import { CATEGORY_ICONS } from '../categories';
import { HideNameField } from '../hide-name-field';
import { Recipients } from '../recipients';
import { SimilarComplaints } from './similar-complaints';

function WhoReceives({ constituencyId, constituencyName }) {
  const { t } = useTranslation('complaints');
  const { data } = useCall('listComplaintRecipients', { constituencyId });
  const title = t('review.recipients');
  if (data) return <Recipients title={title} recipients={data.items} />;
  return (
    <MenuGroup title={title}>
      <Row icon="users" label={t('review.recipientsUnknown', { name: constituencyName })} />
    </MenuGroup>
  );
}

function Answers({ values, onEdit }) {
  const { t } = useTranslation('complaints');
  const { title, body, category, constituencyName, place, lat, photos } = values;
  const where = [place.trim(), lat != null && t('review.exactPosition')].filter(Boolean).join(' · ');
  return (
    <Section title={t('review.yours')}>
      <MenuGroup>
        <Row
          icon={CATEGORY_ICONS[category]}
          label={title}
          hint={body.trim()}
          value={t('review.change')}
          onPress={() => onEdit(0)}
        />
        <Row
          icon="map-pin"
          label={constituencyName}
          hint={where}
          value={t('review.change')}
          onPress={() => onEdit(1)}
        />
      </MenuGroup>
      <Gallery urls={photos.map(({ uri }) => uri)} />
    </Section>
  );
}

/** Sits under the send button, since a small screen may not show the switch that hides the name. */
export function Signature({ control, user }) {
  const { t } = useTranslation('complaints');
  const hideName = useWatch({ control, name: 'hideName' });
  return (
    <Text variant="caption" tone="muted" className="text-center">
      {t(hideName ? 'review.unsigned' : 'review.signed', { name: user.name })}
    </Text>
  );
}

export function ReviewStep({ control, user, onEdit }) {
  const { t } = useTranslation('complaints');
  const values = useWatch({ control });
  const exposure = [
    t('review.publicWords'),
    values.lat != null && t('review.publicPosition'),
    values.hideName ? t('review.nameHidden') : t('review.nameShown', { name: user.name }),
  ];
  return (
    <>
      <SimilarComplaints draft={values} />
      <Section title={t('review.public')}>
        <Callout text={exposure.filter(Boolean).join('\n')} />
        <HideNameField control={control} />
      </Section>
      <Answers values={values} onEdit={onEdit} />
      <WhoReceives {...values} />
      <Callout tone="positive" text={t('review.next', { goal: PETITION_THRESHOLD })} />
    </>
  );
}
