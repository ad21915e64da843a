import { useState } from 'react';
import { pickDocuments } from '@/lib/files';
import { newId } from '@/lib/ids';
import { useAction, useCall } from '@/lib/query';
import { firstChoices, optionsOf } from './choices';

const POLL_MS = 500;
const UPLOAD_SHARE = 0.2;

/** An import from the choice of file to its commit. `step` is 0 to 2, then 3 when it is done. */
export function useImport(start) {
  const [target, setTarget] = useState(start);
  const [step, setStep] = useState(0);
  const [source, setSource] = useState({});
  const [choices, setChoices] = useState(null);
  const [check, setCheck] = useState(null);
  const [uploaded, setUploaded] = useState(0);

  const inspection = useAction('inspectImport', {
    refresh: false,
    onProgress: setUploaded,
    onSuccess(table) {
      setChoices(firstChoices(table));
      setStep(1);
    },
  });
  const trial = useAction('importFile', {
    refresh: false,
    onProgress: setUploaded,
    // Rejected and left-out rows come as a refusal that carries the same report.
    onSettled(reply, error) {
      const report = error?.body?.changes ? error.body : reply;
      if (!report) return;
      setCheck({ report, id: newId() });
      setStep(2);
    },
  });
  const commit = useAction('importFile', { onProgress: setUploaded, onSuccess: () => setStep(3) });
  const action = [inspection, trial, commit][step];
  const importId = action?.isPending ? action.variables.id : undefined;
  const work = useCall(
    'getImportProgress',
    { importId },
    { enabled: Boolean(importId), refetchInterval: POLL_MS, persist: false },
  );

  function goTo(earlier) {
    trial.reset();
    commit.reset();
    setStep(earlier);
  }

  /** Reads the file afresh, after a change of `file`, `encoding` or `kind`. */
  function inspect({ kind = target.kind, ...changes }) {
    goTo(0);
    setUploaded(0);
    setTarget({ ...target, kind });
    setSource({ ...source, ...changes });
    inspection.mutate({ ...target, kind, ...source, ...changes });
  }

  function send(id, decisions) {
    const options = JSON.stringify({ ...optionsOf(choices), encoding: source.encoding, ...decisions });
    setUploaded(0);
    action.mutate({ ...target, id, options, file: source.file });
  }

  const share = step ? UPLOAD_SHARE : 1;
  return {
    ...{ target, setTarget, step, goTo, choices, inspect },
    file: source.file,
    table: inspection.data,
    report: commit.data ?? check?.report,
    busy: Boolean(action?.isPending),
    error: action?.error,
    isUploading: uploaded < 1,
    progress: uploaded * share + (work.data?.progress ?? 0) * (1 - share),
    choose: (changes) => setChoices((current) => ({ ...current, ...changes })),
    async pickFile() {
      const [file] = await pickDocuments();
      if (file) inspect({ file, encoding: undefined });
    },
    tryOut: () => send(newId(), { dryRun: true }),
    publish: (decisions) => send(check.id, decisions),
  };
}
