import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Keeps `value` in the query cache until the app closes or its account is deleted. */
export function setSessionValue(
  queryClient: QueryClient,
  queryKey: QueryKey,
  value: unknown,
): void {
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  queryClient.setQueryData(queryKey, value);
}
