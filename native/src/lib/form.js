import { calls } from '@election-platform/contract/calls';
import { validate } from '@election-platform/contract/errors';
import { useRef, useState } from 'react';
import { get, set, useForm } from 'react-hook-form';
import { ApiError, describeProblem, errorMessage } from './api/errors';
import { reportCrash } from './crash';

/**
 * react-hook-form, checked by a call's own schema (or any schema). Besides `useForm`'s options it takes
 * `toInput(values)`, for a form shaped unlike the call, and `fieldFor`, which says where that call's problems show.
 * It adds `submit(send)`, a press handler that runs `send(input, values)`, and `formError` and `submitting`.
 */
export function useCallForm(callOrSchema, { toInput = (values) => values, fieldFor = {}, ...options } = {}) {
  const call = typeof callOrSchema === 'string' ? calls[callOrSchema] : { input: callOrSchema, params: [] };
  const [formError, setFormError] = useState(null);
  const [submitting, setSubmitting] = useState(false);
  const busy = useRef(false);
  const placed = (problems) => Object.entries(problems).map(([name, text]) => [fieldFor[name] ?? name, text]);

  function check(values) {
    const input = toInput(values);
    const { data, problems } = validate(call.input, input, describeProblem);
    const params = call.params.filter((name) => name in input).map((name) => [name, input[name]]);
    return { input: { ...Object.fromEntries(params), ...data }, problems };
  }

  function resolver(values) {
    const { problems } = check(values);
    const errors = {};
    // Checks run again as the person types, so the summary goes with the last problem.
    if (!problems) setFormError(null);
    for (const [name, message] of placed(problems ?? {})) {
      set(errors, name, { ...get(errors, name), type: 'contract', message });
    }
    return { values: problems ? {} : values, errors };
  }

  const form = useForm({ resolver, ...options });

  // A problem with no field on this form would otherwise go unseen.
  function summarise(problems, summary) {
    const unseen = placed(problems).find(([name]) => !(name.split('.')[0] in form.getValues()));
    setFormError(unseen?.[1] ?? summary);
  }

  function showFailure(error) {
    if (!(error instanceof ApiError)) reportCrash(error);
    for (const [index, [name, message]] of placed(error.fields ?? {}).entries())
      form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
    const repeatsField = Object.values(error.fields ?? {}).includes(error.message);
    summarise(error.fields ?? {}, repeatsField ? describeProblem('invalid_input') : errorMessage(error));
  }

  const submit = (send) => async () => {
    if (busy.current) return;
    busy.current = true;
    setSubmitting(true);
    setFormError(null);
    await form
      .handleSubmit(
        (values) => send(check(values).input, values),
        () => summarise(check(form.getValues()).problems ?? {}, describeProblem('invalid_input')),
      )()
      .catch(showFailure);
    busy.current = false;
    setSubmitting(false);
  };

  return { ...form, submit, formError, submitting };
}
