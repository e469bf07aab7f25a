import { useRef } from 'react';

import { useRuntime } from './useRuntime';

/**
 * Returns a create that can be repeated after a lost response. All attempts carry one ID, for which
 * the server creates one record and never changes it. A repeat then saves its values with `update`.
 */
export function useRepeatableCreate<Values, Item>(
  create: (request: Values & { id: string }) => Promise<Item>,
  update: (id: string, values: Values) => Promise<Item>,
): (values: Values) => Promise<Item> {
  const { services } = useRuntime();
  const pendingIdRef = useRef<string | null>(null);
  return async (values) => {
    const isRepeat = pendingIdRef.current !== null;
    const id = pendingIdRef.current ?? services.createUuid();
    pendingIdRef.current = id;
    const createdItem = await create({ ...values, id });
    const item = isRepeat ? await update(id, values) : createdItem;
    pendingIdRef.current = null;
    return item;
  };
}
