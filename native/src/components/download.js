import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { downloadCall } from '@/lib/files';
import { useColors } from '@/lib/theme';
import { Button } from './button';
import { Icon } from './icon';
import { Row } from './rows';
import { showFailure } from './show-failure';

function useDownload({ call, input, fileName, ...props }) {
  const { isPending, mutate } = useMutation({
    mutationFn: () => downloadCall(call, input, fileName),
    onError: showFailure,
  });
  return { ...props, busy: isPending, onPress: () => mutate() };
}

export function DownloadButton(props) {
  return <Button small variant="secondary" icon="download" {...useDownload(props)} />;
}

export function DownloadRow(props) {
  const colors = useColors();
  const { busy, ...row } = useDownload(props);
  const right = busy ? (
    <ActivityIndicator aria-hidden color={colors.positive} />
  ) : (
    <Icon name="download" tone="faint" />
  );
  return <Row disabled={busy} aria-busy={busy} right={right} {...row} />;
}
