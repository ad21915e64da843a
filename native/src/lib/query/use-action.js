import { calls } from '@election-platform/contract/calls';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { api } from '../api';
import { newId } from '../ids';
import { refreshAfter, refreshAll } from './client';

const takesReplayId = ({ input }) => 'id' in ((input.in ?? input).shape ?? { id: true });

/**
 * A write that needs the server now. Gives TanStack Query's mutation: `mutate`, `mutateAsync`, `isPending`, `error`.
 * Sending the same input again after a failure reuses its id, so a lost reply cannot cause a second record.
 */
export function useAction(name, { onProgress, refresh = true, ...options } = {}) {
  const unconfirmed = useRef(null);

  async function send(input = {}) {
    if (!takesReplayId(calls[name])) return api[name](input, { onProgress });
    const content = JSON.stringify(input);
    if (unconfirmed.current?.content !== content) unconfirmed.current = { content, id: newId() };
    const reply = await api[name]({ id: unconfirmed.current.id, ...input }, { onProgress });
    unconfirmed.current = null;
    return reply;
  }

  return useMutation({
    ...options,
    mutationFn: send,
    onSettled(reply, error, ...rest) {
      // A refusal often means that the screen was out of date, and a partial import refuses yet writes.
      if (refresh && [403, 404].includes(error?.status)) refreshAll();
      else if (refresh && !error?.temporary) refreshAfter(name);
      return options.onSettled?.(reply, error, ...rest);
    },
  });
}
