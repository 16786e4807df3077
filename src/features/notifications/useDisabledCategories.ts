import { useQuery } from '@tanstack/react-query';

import { isWriteOf, usePendingWrites, withPendingData, type QueryView } from '@/sync';

import { mailSettingsQuery } from './api';
import type { Category } from './categories';
import { notificationWrites, setMailSettingWrite } from './writes';

/** Returns the categories that the user has switched off, with unsent changes applied. */
export function useDisabledCategories(): QueryView<ReadonlySet<Category>> {
  const query = useQuery(mailSettingsQuery);
  const writes = usePendingWrites(notificationWrites);
  const categories = query.data && new Set(query.data.disabledCategories);
  for (const write of writes) {
    if (!isWriteOf(write, setMailSettingWrite)) continue;
    if (write.payload.isEnabled) categories?.delete(write.payload.category);
    else categories?.add(write.payload.category);
  }
  return withPendingData(query, categories);
}
