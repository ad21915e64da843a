import { useMutation } from '@tanstack/react-query';
import { Button, toast } from '@/components';
import { errorMessage } from '@/lib/api';
import { downloadCall } from '@/lib/files';

export function CsvButton({ call, input, fileName, label }) {
  const download = useMutation({
    mutationFn: () => downloadCall(call, input, fileName),
    onError: (error) => toast(errorMessage(error), 'danger'),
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
