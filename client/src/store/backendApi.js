import { createApi } from '@reduxjs/toolkit/query/react';

/** Adapts a promise that rejects with a ReasonError to an RTK Query result. */
export function convertToQueryResult(promise) {
  return promise.then(
    (data) => ({ data: data ?? null }),
    ({ reason, message, details }) => ({ error: { reason, message, details } }),
  );
}

/**
 * Server data outside trips. A feature adds endpoints with `injectEndpoints`, whose `query` returns
 * `{ action, input, options }`. A `queryFn` finds the services in `api.extra`.
 */
export const backendApi = createApi({
  baseQuery: ({ action, input, options }, { extra: services }) =>
    convertToQueryResult(services.backend.call(action, input, options)),
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
