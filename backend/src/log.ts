export type LogEvent = (event: string, details?: Record<string, unknown>) => void;

export const logToStdout: LogEvent = (event, details) => {
  console.log(JSON.stringify({ time: new Date().toISOString(), event, ...details }));
};

/** Omits the error's message and cause, which can quote a prompt, receipt or address. */
export function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { errorType: typeof error };
  const { stack = '', message } = error;
  return {
    errorType: error.constructor.name,
    status: 'status' in error && typeof error.status === 'number' ? error.status : undefined,
    stackFrames: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm),
  };
}
