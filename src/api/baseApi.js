import { createAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { toApiError } from './errors';
import { createAuthHeaders } from './httpClient';

const SESSION_ERROR_CODES = ['session_expired', 'account_deleted'];

/** The server refused the current token; the payload is the error code. */
export const sessionRejected = createAction('api/sessionRejected');

/** Sends a request with the session's token. Further options, such as `timeout`, go to axios. */
export async function sendRequest(
  { body, headers, ...options },
  { dispatch, getState, extra, signal },
) {
  const { token } = getState().session;
  try {
    const response = await extra.httpClient.request({
      signal,
      ...options,
      data: body,
      headers: { ...createAuthHeaders(token), ...headers },
    });
    return { data: response.data ?? null };
  } catch (axiosError) {
    const error = toApiError(axiosError);
    // A late response to an earlier session must not end the current one.
    if (
      SESSION_ERROR_CODES.includes(error.code) &&
      token === getState().session.token
    ) {
      dispatch(sessionRejected(error.code));
    }
    return { error };
  }
}

/** The endpoints are injected by generated/endpoints.js. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
});

/** Runs a query endpoint past the cache and resolves with its data; rejects with an API error. */
export const fetchQuery = (endpoint, argument) => dispatch =>
  dispatch(
    endpoint.initiate(argument, { forceRefetch: true, subscribe: false }),
  ).unwrap();

/** Runs a mutation endpoint and resolves with its data; rejects with an API error. */
export const runMutation = (endpoint, argument) => dispatch =>
  dispatch(endpoint.initiate(argument, { track: false })).unwrap();
