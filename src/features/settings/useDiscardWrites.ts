import { showErrorToast } from '@/components/query';
import { useConfirm } from '@/components/ui';
import { formatCount } from '@/lib/text';
import { useWriteQueue, type QueuedWrite } from '@/sync';

/** Returns a function that discards writes, and those that depend on them, after a question. */
export function useDiscardWrites(): (writes: readonly QueuedWrite[]) => Promise<void> {
  const confirm = useConfirm();
  const queue = useWriteQueue();

  return async (writes) => {
    const ids = writes.map((write) => write.id);
    const affectedIds = new Set([...ids, ...ids.flatMap((id) => queue.getDependentIds(id))]);
    const dependentCount = affectedIds.size - ids.length;
    const dependents =
      dependentCount > 0 ? ` and ${formatCount(dependentCount, 'related change')}` : '';
    const [onlyWrite] = writes.length === 1 ? writes : [];
    const subject = onlyWrite
      ? `“${queue.getDefinition(onlyWrite).describe(onlyWrite.payload)}”`
      : formatCount(writes.length, 'change');
    const isConfirmed = await confirm({
      title: onlyWrite ? 'Discard this change?' : 'Discard these changes?',
      message: `${subject}${dependents} will not be saved.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await queue.discard(...ids).catch(showErrorToast);
  };
}
