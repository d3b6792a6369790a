import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

/** Like `useState`, for a display preference that is restored with the user's query cache. */
export function useStoredValue(name, defaultValue) {
  const queryClient = useQueryClient();
  const queryKey = ['storedValue', name];
  const { data = defaultValue } = useQuery({ queryKey, queryFn: skipToken });

  return [data, (value) => queryClient.setQueryData(queryKey, value)];
}
