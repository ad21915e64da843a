import { useState } from 'react';
import { pickDocuments } from '@/lib/files';
import { newId } from '@/lib/ids';
import { useAction, useCall } from '@/lib/query';

const POLL_MS = 500;
const UPLOAD_SHARE = 0.3;

function optionsOf({ columns, set, matchBy, winners, filters }) {
  const rows = { only: {}, except: {} };
  for (const { mode, header, value } of filters) rows[mode][header] = [...(rows[mode][header] ?? []), value];
  const given = Object.entries(set).filter(([, value]) => value.trim());
  return { columns, set: Object.fromEntries(given), matchBy, winners, ...rows };
}

/** An import from the choice of file to its commit. `step` is 0 to 2, then 3 when it is done. */
export function useImport(start) {
  const [target, setTarget] = useState(start);
  const [step, setStep] = useState(0);
  const [file, setFile] = useState(null);
  const [choices, setChoices] = useState(null);
  const [check, setCheck] = useState(null);
  const [uploaded, setUploaded] = useState(0);

  const inspection = useAction('inspectImport', {
    refresh: false,
    onProgress: setUploaded,
    onSuccess({ columns, matchBy }, input) {
      setFile(input.file);
      setChoices({ columns, matchBy, set: {}, winners: 'column', filters: [] });
      setStep(1);
    },
  });
  const trial = useAction('importFile', {
    refresh: false,
    onProgress: setUploaded,
    // Rejected rows come as a refusal that carries the same report.
    onSettled(reply, error) {
      const report = error?.code === 'import_rejected' ? error.body : reply;
      if (!report) return;
      setCheck({ report, id: newId() });
      setStep(2);
    },
  });
  const commit = useAction('importFile', { onProgress: setUploaded, onSuccess: () => setStep(3) });
  const staged = useCall(
    'getImportProgress',
    { importId: check?.id },
    { enabled: commit.isPending, refetchInterval: POLL_MS, persist: false },
  );

  const action = [inspection, trial, commit][step];
  function send(input) {
    setUploaded(0);
    action.mutate({ ...target, file, ...input });
  }
  function goTo(earlier) {
    trial.reset();
    commit.reset();
    setStep(earlier);
  }
  const share = step === 2 ? UPLOAD_SHARE : 1;

  return {
    ...{ target, setTarget, step, goTo, file, choices },
    table: inspection.data,
    report: commit.data ?? check?.report,
    busy: Boolean(action?.isPending),
    error: action?.error,
    isUploading: uploaded < 1,
    progress: uploaded * share + (staged.data?.progress ?? 0) * (1 - share),
    choose: (changes) => setChoices((current) => ({ ...current, ...changes })),
    async pickFile() {
      const [picked] = await pickDocuments();
      if (picked) send({ file: picked });
    },
    tryOut: () => send({ options: JSON.stringify({ ...optionsOf(choices), dryRun: true }) }),
    publish: (decisions) =>
      send({ id: check.id, options: JSON.stringify({ ...optionsOf(choices), ...decisions }) }),
  };
}
