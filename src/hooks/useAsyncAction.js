import { useState } from 'react';

/**
 * Tracks an action of several steps as a mutation hook tracks one request.
 * Returns `{ run, isLoading, error }`; `run` never rejects.
 */
export function useAsyncAction(action) {
  const [state, setState] = useState({ isLoading: false, error: null });

  async function run() {
    setState({ isLoading: true, error: null });
    try {
      await action();
      setState({ isLoading: false, error: null });
    } catch (error) {
      setState({ isLoading: false, error });
    }
  }

  return { run, ...state };
}
