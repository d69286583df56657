import { useCurrentWorkspace } from '@/context/workspace';
import { hasPermission, type Permission } from '@/domain/permissions';

export const usePermission = (permission: Permission): boolean => hasPermission(useCurrentWorkspace(), permission);
