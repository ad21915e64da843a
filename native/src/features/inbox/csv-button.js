import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components';
import { showFailure } from '@/components/show-failure';
import { downloadCall } from '@/lib/files';

export function CsvButton({ call, input, fileName, label }) {
  const download = useMutation({
    mutationFn: () => downloadCall(call, input, fileName),
    onError: showFailure,
  });
  return (
    <Button
      small
      variant="secondary"
      icon="download"
      label={label}
      busy={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
