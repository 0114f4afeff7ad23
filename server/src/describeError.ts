type ErrorDescription = {type: string; code?: unknown; frames?: string[]};

/**
 * Returns the parts of `error` that are safe to log. The message is omitted because
 * SQL, SMTP and push errors quote addresses, tokens and record contents.
 */
export const describeError = (error: unknown): ErrorDescription => {
  if (typeof error !== 'object' || error === null) {
    return {type: typeof error};
  }
  const {name, code, message, stack} = error as Partial<NodeJS.ErrnoException>;
  return {
    type: name ?? 'object',
    code,
    frames: stack?.replace(message ?? '', '').match(/(?<=^ +at ).+/gm) ?? [],
  };
};
