import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useNativeServices } from '@/context/AppServicesContext';
import { type ApiClient, createApiClient } from '@/services/api/createApiClient';
import { hasErrorCode } from '@/services/api/errors';
import { readData } from '@/services/api/readData';
import { queryKeys } from '@/services/cache/queryKeys';
import type { ServerProfile } from '@/services/servers/profileStore';

const POLL_INTERVAL_MS = 2000;

/** Polls the company's decision on a pending server until there is one. */
export function useEnrollmentStatus(profile: ServerProfile) {
  const nativeServices = useNativeServices();
  const [api] = useState(() => createApiClient(profile, nativeServices));

  return useQuery({
    queryKey: queryKeys.enrollmentStatus(profile.id),
    queryFn: () => fetchEnrollmentStatus(api),
    refetchInterval: ({ state }) => (state.data ?? 'pending') === 'pending' && POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

async function fetchEnrollmentStatus(api: ApiClient) {
  try {
    return (await readData(api.GET('/enroll/status'))).status;
  } catch (error) {
    if (hasErrorCode(error, 'device_revoked') || hasErrorCode(error, 'device_unknown')) {
      return 'rejected';
    }
    throw error;
  }
}
