import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, Row } from '@/components';
import { showFailure } from '@/components/show-failure';
import { downloadCall } from '@/lib/files';
import { useColors } from '@/lib/theme';

export function DownloadRow({ call, input, fileName, ...row }) {
  const colors = useColors();
  const [busy, setBusy] = useState(false);

  async function download() {
    setBusy(true);
    await downloadCall(call, input, fileName).catch(showFailure);
    setBusy(false);
  }

  const right = busy ? (
    <ActivityIndicator aria-hidden color={colors.positive} />
  ) : (
    <Icon name="download" tone="faint" />
  );
  return <Row disabled={busy} aria-busy={busy} onPress={download} right={right} {...row} />;
}
