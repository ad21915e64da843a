import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout, Gallery, MenuGroup, QueryState, Row, Screen, Section } from '@/components';
import { DownloadRow } from '@/components/download';
import { useCall } from '@/lib/query';
import { Decision } from './decision';
import { RequestRow } from './request-row';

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
            <DownloadRow
              key={url}
              icon="file-text"
              label={t('review.pdf', { number: index + 1 })}
              call="getMedia"
              input={{ mediaId: url.split('/').pop() }}
              fileName={`proof-${index + 1}.pdf`}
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
