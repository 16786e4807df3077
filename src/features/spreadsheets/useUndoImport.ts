import { showErrorToast } from '@/components/query';
import { showToast, useConfirm } from '@/components/ui';
import { listFirstNames } from '@/lib/changeDetails';
import { useToday } from '@/lib/clock';
import { useUnitSystem } from '@/lib/preferences';
import { formatCount } from '@/lib/text';
import { useWriteQueue } from '@/sync';

import { queueReverts, queueUndo, type QueuedImport } from './queueImport';
import type { ReversibleUpdate } from './reversibleUpdates';
import { describeUndo, describeWarning } from './undoText';

/** Returns a function that takes back an import. Owned gear loses a warning only after a question. */
export function useUndoImport(): (queuedImport: QueuedImport) => void {
  const writeQueue = useWriteQueue();
  const confirm = useConfirm();
  const today = useToday();
  const unitSystem = useUnitSystem();

  function confirmRemoval(updates: ReversibleUpdate[]): Promise<boolean> {
    const lines = listFirstNames(
      updates.map((update) => describeWarning(update, today, unitSystem)),
    );
    const noun = updates.length === 1 ? 'warning' : 'warnings';
    return confirm({
      title: `Remove ${formatCount(updates.length, 'warning')} too?`,
      message: `The list flagged gear that you already had. Everything else is undone.\n\n${lines.join('\n')}`,
      confirmLabel: `Remove ${noun}`,
      cancelLabel: `Keep ${noun}`,
      isDestructive: true,
    });
  }

  async function undoImport(queuedImport: QueuedImport): Promise<void> {
    const { addedItems, warnings } = queuedImport;
    await queueUndo(writeQueue, queuedImport);
    const isRemovalConfirmed =
      warnings.updates.length > 0 && (await confirmRemoval(warnings.updates));
    if (isRemovalConfirmed) await queueReverts(writeQueue, warnings);
    const keptCount = isRemovalConfirmed ? 0 : warnings.updates.length;
    showToast({ message: describeUndo(addedItems, keptCount, today) });
  }

  return (queuedImport) => {
    undoImport(queuedImport).catch(showErrorToast);
  };
}
