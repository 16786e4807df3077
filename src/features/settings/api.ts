import { apiClient } from '@/api/client';

export function fetchDataExport(): Promise<object> {
  return apiClient.get('/me/export');
}
