import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { showErrorToast } from '@/components/query';
import { MenuSheet, useConfirm } from '@/components/ui';
import { useExportChecklist } from '@/features/spreadsheets';
import { useUnitSystem } from '@/lib/preferences';
import { useServices } from '@/services';

import { useChecklistActions } from '../ChecklistActions';
import { formatChecklistText } from '../formatChecklistText';
import { countPacked, type ChecklistPlan } from '../plan';
import type { OpenSheet } from '../types';
import { formatOutingTitle } from '../formatters';

interface ChecklistMenuProps {
  plan: ChecklistPlan;
  isOpen: boolean;
  onClose: () => void;
  openSheet: OpenSheet;
}

export function ChecklistMenu({
  plan,
  isOpen,
  onClose,
  openSheet,
}: ChecklistMenuProps): ReactElement {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const unitSystem = useUnitSystem();
  const confirm = useConfirm();
  const actions = useChecklistActions(plan);
  const exportChecklist = useExportChecklist();
  const isEditable = !plan.isReadOnly;
  const hasEntries = plan.entries.length > 0;

  function shareAsText(): void {
    sharing
      .shareText(formatChecklistText(plan, actions.getPackedIds(), unitSystem))
      .catch(showErrorToast);
  }

  async function confirmUnpackAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Untick everything?',
      message: 'The items stay on your list, ready to pack again.',
      confirmLabel: 'Untick all',
      isDestructive: true,
    });
    if (isConfirmed) actions.unpackAll();
  }

  return (
    <MenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Checklist"
      subtitle={formatOutingTitle(plan.outing)}
      actions={[
        isEditable && {
          label: 'Add a kit',
          icon: 'albums-outline',
          onPress: (): void => openSheet({ name: 'kit' }),
        },
        isEditable && {
          label: 'Copy from another outing',
          icon: 'copy-outline',
          onPress: (): void => openSheet({ name: 'copy' }),
        },
        isEditable && {
          label: 'Paste a list',
          icon: 'clipboard-outline',
          onPress: (): void => navigation.navigate('ChecklistPaste', { outingId: plan.outing.id }),
        },
        hasEntries && {
          label: 'Save as a kit',
          icon: 'bookmark-outline',
          onPress: (): void => openSheet({ name: 'saveKit' }),
        },
        hasEntries && { label: 'Share as text', icon: 'share-outline', onPress: shareAsText },
        hasEntries && {
          label: 'Export as a spreadsheet',
          icon: 'grid-outline',
          onPress: (): Promise<void> => exportChecklist(plan.outing.summit.name, plan.entries),
        },
        isEditable &&
          hasEntries && {
            label: 'Untick all',
            icon: 'refresh-outline',
            disabled: countPacked(plan.entries, actions.getPackedIds()) === 0,
            onPress: confirmUnpackAll,
          },
      ]}
    />
  );
}
