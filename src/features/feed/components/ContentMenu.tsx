import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { showErrorToast } from '@/components/query';
import { MenuSheet, useConfirm, type MenuAction } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { ReportSheet, useBlocking, type ReportTarget } from '@/features/moderation';
import { useWriteQueue } from '@/sync';

import type { Comment, Post } from '../types';
import { deleteCommentWrite, deletePostWrite, toPostDeletion } from '../writes';

interface ContentMenuProps {
  /** Stays set after the menu has closed, for the action that then runs. */
  content: Post | Comment | undefined;
  isOpen: boolean;
  onClose: () => void;
  /** The author of the post that the comments belong to, who may delete them. */
  postAuthorId?: string;
  onPostDeleted?: () => void;
}

/** The actions on a post or a comment: delete one's own or a comment on one's post, or report and block. */
export function ContentMenu({
  content,
  isOpen,
  onClose,
  postAuthorId,
  onPostDeleted,
}: ContentMenuProps): ReactElement | null {
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const queue = useWriteQueue();
  const confirm = useConfirm();
  const { blockUser } = useBlocking();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  if (!content) return null;

  const { id, author } = content;
  const type = 'postId' in content ? 'comment' : 'post';

  async function deleteContent(target: Post | Comment): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete this ${type}?`,
      message: type === 'post' ? 'Its photos, likes and comments are deleted too.' : undefined,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if ('postId' in target) {
      await queue.enqueue(deleteCommentWrite, { id, postId: target.postId });
    } else {
      await queue.enqueue(deletePostWrite, toPostDeletion(target));
      onPostDeleted?.();
    }
  }

  const deleteAction: MenuAction = {
    label: `Delete ${type}`,
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => deleteContent(content).catch(showErrorToast),
  };
  const readerActions: (MenuAction | false)[] = [
    {
      label: 'View profile',
      icon: 'person-outline',
      onPress: () => navigation.navigate('Climber', { userId: author.id }),
    },
    {
      label: `Report ${type}`,
      icon: 'flag-outline',
      onPress: () => setReportTarget({ type, id, name: author.displayName }),
    },
    postAuthorId === currentUser.id && deleteAction,
    {
      label: `Block ${author.displayName}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => blockUser(author),
    },
  ];
  const isAuthor = author.id === currentUser.id;

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={isAuthor ? `Your ${type}` : `${author.displayName}’s ${type}`}
        actions={isAuthor ? [deleteAction] : readerActions}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}

interface ContentMenuState {
  openMenu: (content: Post | Comment) => void;
  menuProps: Pick<ContentMenuProps, 'content' | 'isOpen' | 'onClose'>;
}

/** Holds the state of one ContentMenu for a whole list. `openMenu` keeps its identity. */
export function useContentMenu(): ContentMenuState {
  const [content, setContent] = useState<Post | Comment>();
  const [isOpen, setIsOpen] = useState(false);
  const openMenu = useCallback((target: Post | Comment) => {
    setContent(target);
    setIsOpen(true);
  }, []);
  return { openMenu, menuProps: { content, isOpen, onClose: () => setIsOpen(false) } };
}
