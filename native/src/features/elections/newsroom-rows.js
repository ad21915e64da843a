import { useTranslation } from 'react-i18next';
import { Icon, Row, toast } from '@/components';
import { DownloadRow } from '@/components/download';
import { absoluteUrl } from '@/lib/api';
import { copyText } from '@/lib/share';

const escaped = (text) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

/** Copies the code that frames the script-free result at `path` on another site. */
export function EmbedRow({ path, title }) {
  const { t } = useTranslation('liveResults');
  const code = `<iframe src="${absoluteUrl(`/embed${path}`)}" title="${escaped(title)}" width="100%" height="640" style="border:0"></iframe>`;
  return (
    <Row
      icon="code"
      label={t('embed')}
      hint={t('embedHint')}
      right={<Icon name="copy" tone="faint" />}
      onPress={() => copyText(code).then(() => toast(t('embedCopied')))}
    />
  );
}

export function ByStationRow({ election, constituencyId }) {
  const { t } = useTranslation('liveResults');
  return (
    <DownloadRow
      icon="map-pin"
      label={t('byStation')}
      call="downloadStationResults"
      input={{ electionId: election.id, constituencyId }}
      fileName={`station-results-${election.date}.csv`}
    />
  );
}
