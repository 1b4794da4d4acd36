import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { LIMITS } from '@owners/rules';
import { client } from './client.js';
import { queryClient } from './data.js';

export const MOST_MB = LIMITS.importBytes / 1024 / 1024;

/**
 * One file on its way through the import at `path`. `open(file)`, `choose(changes)` and
 * `reread(changes)` preview it, and `save()` saves what was previewed, then calls `onSaved(report)`.
 * The `choices` are the call's query.
 *
 * `report` is of the current choices, and `lastReport` stays while the next is fetched or fails.
 */
export const useImport = (path, onSaved) => {
  const [uploaded, setUploaded] = useState(0);
  const [lastReport, setLastReport] = useState(null);
  const sending = useMutation({
    // The calls go one after another, since the server runs one import at a time.
    scope: { id: 'import' },
    mutationFn: async ({ file, choices, step }) => {
      if (!file.bytes) throw new Error(`The file is larger than ${MOST_MB} MB.`);
      setUploaded(0);
      return client.post(path, await file.bytes, {
        params: { ...choices, ...step },
        paramsSerializer: { indexes: null },
        onUploadProgress: ({ progress }) => setUploaded(progress),
      });
    },
    onSuccess: (report) => {
      if (!report.saved) return;
      onSaved?.(report);
      queryClient.invalidateQueries();
    },
  });
  const { file, choices } = sending.variables ?? {};
  const send = (changes) =>
    sending.mutate(
      { file, choices, step: { dry_run: true }, ...changes },
      { onSuccess: setLastReport },
    );
  const choose = (changes) => send({ choices: { ...choices, ...changes } });
  return {
    file,
    choices,
    uploaded,
    lastReport,
    report: sending.data,
    error: sending.error,
    /** The file may have been saved, but the server's answer never came. */
    answerLost: Boolean(sending.error && !sending.error.code && sending.variables.step.plan),
    isPending: sending.isPending,
    open(chosen) {
      setLastReport(null);
      // Read once: a browser will not send a file that has been saved again since it was chosen.
      const bytes = chosen.size <= LIMITS.importBytes && chosen.arrayBuffer();
      send({ file: { name: chosen.name, bytes }, choices: {} });
    },
    choose,
    // What was agreed for one reading of the file does not hold for another.
    reread: (changes) => choose({ skip_bad: undefined, keep: undefined, ...changes }),
    save() {
      // This hides the choices, since a new preview would hide that the file was saved.
      setLastReport(null);
      send({ step: { plan: sending.data.plan } });
    },
  };
};
