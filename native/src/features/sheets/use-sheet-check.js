import { useState } from 'react';
import { pickDocuments } from '@/lib/files';
import { useAction } from '@/lib/query';

/**
 * Tries a spreadsheet out with an import call that takes `dryRun`, `encoding` and `columns`. `input` is what the
 * real import then needs. `asks` says that the file cannot be read until `SheetQuestions` is answered.
 */
export function useSheetCheck(call, target, onCheck) {
  const [sent, setSent] = useState(0);
  const [choices, setChoices] = useState({});
  const { mutate, data, error, isPending } = useAction(call, { refresh: false, onProgress: setSent });

  function check(next) {
    setChoices(next);
    setSent(0);
    onCheck();
    mutate({ ...target, ...next, dryRun: true });
  }
  // A refusal of some rows carries the same report as a success.
  const preview = error?.body?.rejectedRows ? error.body : data;
  const asks = ['not_unicode', 'missing_column'].includes(error?.code);
  return {
    ...{ preview, error, asks, isPending, sent },
    file: choices.file,
    input: { ...target, ...choices },
    failure: preview || asks ? null : error,
    answer: (changes) => check({ ...choices, ...changes }),
    async pickFile() {
      const [file] = await pickDocuments();
      if (file) check({ file });
    },
  };
}
