import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { showErrorToast } from '@/components/query';
import { MenuSheet, useConfirm } from '@/components/ui';
import { useExportChecklist } from '@/features/spreadsheets';
import { hasPartners } from '@/features/teamGear';
import { useUnitSystem } from '@/lib/preferences';
import { useServices } from '@/services';

import { useChecklistActions } from '../ChecklistActions';
import { countPacked, type ChecklistPlan } from '../plan';
import { formatListText, type SharedListKind } from '../sharedList';
import type { OpenSheet } from '../types';
import { useSharedListBuilder } from '../useSharedListBuilder';
import { formatOutingTitle } from '../formatters';

interface ChecklistMenuProps {
  plan: ChecklistPlan;
  /** The list that is on screen. */
  listKind: SharedListKind;
  isOpen: boolean;
  onClose: () => void;
  openSheet: OpenSheet;
}

export function ChecklistMenu({
  plan,
  listKind,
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
  const buildList = useSharedListBuilder(plan, listKind);
  const isTeamList = listKind === 'team_gear';
  // Without the partners' part, a team list would look complete and not be.
  const canShare = isTeamList ? plan.partners.length > 0 || !hasPartners(plan.outing) : hasEntries;

  function shareAsText(): void {
    sharing.shareText(formatListText(buildList(), unitSystem)).catch(showErrorToast);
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
        canShare && {
          label: isTeamList ? 'Share team gear as a page' : 'Share as a page',
          description: 'A link for anyone without the app',
          icon: 'link-outline',
          onPress: (): void => openSheet({ name: 'sharePage' }),
        },
        canShare && {
          label: isTeamList ? 'Share team gear as text' : 'Share as text',
          icon: 'share-outline',
          onPress: shareAsText,
        },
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
