import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import type { NotificationPermission } from '@/lib/device/notifications';
import { getDeviceServices } from '@/lib/device/services';
import { requestNotificationPermission } from '@/lib/notifications/permission';

const PERMISSION_KEY = ['local', 'notificationPermission'] as const;

/** The system's permission, read again when the user returns from the phone's settings. */
export function usePermission(): NotificationPermission | undefined {
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => getDeviceServices().notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isTransient: true },
  }).data;
}

/** Returns the function that shows the system's prompt. */
export function useRequestPermission(): () => void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: requestNotificationPermission,
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
    onError: useErrorToast(),
  });
  return () => mutate();
}
