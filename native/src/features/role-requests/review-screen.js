import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout, Gallery, MenuGroup, QueryState, Row, Screen, Section } from '@/components';
import { showFailure } from '@/components/show-failure';
import { downloadCall } from '@/lib/files';
import { useCall } from '@/lib/query';
import { Decision } from './decision';
import { RequestRow } from './request-row';

const download = (url, number) =>
  downloadCall('getMedia', { mediaId: url.split('/').pop() }, `proof-${number}.pdf`).catch(showFailure);

function Request({ request }) {
  const { t } = useTranslation('accounts');
  const { docUrls, pdfUrls } = request;
  return (
    <>
      <RequestRow request={request} title={request.userName} />
      <MenuGroup>
        <Row
          icon="user"
          label={request.userContact ?? request.userName}
          hint={t('review.contactHint')}
          href={`/admin/users/${request.userId}`}
        />
        {request.profileId && (
          <Row
            icon="award"
            label={t('review.claims', { name: request.profileName })}
            hint={t('review.claimsHint')}
            href={`/profiles/${request.profileId}`}
          />
        )}
      </MenuGroup>
      <Section title={t('requests.proofs')}>
        {docUrls.length === 0 && <Callout tone="attention" text={t('review.noProof')} />}
        <Gallery urls={docUrls.filter((url) => !pdfUrls.includes(url))} />
        <MenuGroup>
          {pdfUrls.map((url, index) => (
            <Row
              key={url}
              icon="download"
              label={t('review.pdf', { number: index + 1 })}
              onPress={() => download(url, index + 1)}
            />
          ))}
        </MenuGroup>
      </Section>
      {request.status === 'pending' && <Decision request={request} />}
    </>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation('accounts');
  const { requestId } = useLocalSearchParams();
  const query = useCall('getRoleRequest', { requestId }, { persist: false });
  return (
    <Screen title={t('review.title')} access={['admin']}>
      <QueryState query={query}>{(request) => <Request request={request} />}</QueryState>
    </Screen>
  );
}
