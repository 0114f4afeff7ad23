import {useMutation, type UseMutationOptions} from '@tanstack/react-query';
import {useRef} from 'react';

export type CommandOptions<Result, Input> = Pick<
  UseMutationOptions<Result, Error, Input>,
  'onSuccess' | 'onError'
> & {
  /** By default a command succeeds once per mount, because its screen or sheet then closes. */
  isRepeatable?: boolean;
};

/** A mutation that a double tap runs once. `isPending` alone cannot do that, as it changes only after a render. */
export const useCommand = <Result, Input = void>(
  execute: (input: Input) => Promise<Result>,
  {isRepeatable = false, ...callbacks}: CommandOptions<Result, Input> = {},
) => {
  const isLockedRef = useRef(false);
  const {mutate, data, error, isPending, isSuccess} = useMutation({
    ...callbacks,
    mutationFn: (input: Input) => execute(input),
    onSettled: (_result, failure) => {
      isLockedRef.current = failure === null && !isRepeatable;
    },
  });
  const run = (input: Input): void => {
    if (!isLockedRef.current) {
      isLockedRef.current = true;
      mutate(input);
    }
  };
  return {run, data, error, isPending, isSuccess};
};
