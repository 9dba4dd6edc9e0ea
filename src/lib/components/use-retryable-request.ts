import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { isApiError } from "@/src/lib/api/api-error";

import { hideToast, showErrorToast } from "./toast";

export interface RequestStatus {
  isPending: boolean;
  isError: boolean;
  isOffline: boolean;
  /** Sends the last input again. */
  retry: () => void;
}

export interface RetryableRequest<Input, Result> extends RequestStatus {
  result: Result | undefined;
  send: (input: Input) => void;
  /** Discards the result or error, and ignores the response to a pending request. */
  reset: () => void;
}

/**
 * A request that the user submits. A failure shows a toast until the next `send` or `reset`,
 * except when offline, for which the screen shows an OfflineBanner.
 */
export function useRetryableRequest<Input, Result>(
  sendRequest: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): RetryableRequest<Input, Result> {
  const mutation = useMutation({ mutationFn: sendRequest });
  const { data, error, variables, isPending, isError } = mutation;

  function hideFailureToast(): void {
    if (isError) hideToast();
  }

  function send(input: Input): void {
    hideFailureToast();
    // Unlike the mutation's own callbacks, these are skipped after a reset or an unmount.
    mutation.mutate(input, {
      onSuccess,
      onError: (failure) => {
        if (isApiError(failure, "offline")) return;
        showErrorToast(failure, isApiError(failure, "rejected") ? undefined : () => send(input));
      },
    });
  }

  function retry(): void {
    if (variables !== undefined) send(variables);
  }

  function reset(): void {
    hideFailureToast();
    mutation.reset();
  }

  const onUnmount = useEffectEvent(hideFailureToast);
  useEffect(() => () => onUnmount(), []);

  const isOffline = isApiError(error, "offline");
  return { result: data, isPending, isError, isOffline, send, retry, reset };
}
