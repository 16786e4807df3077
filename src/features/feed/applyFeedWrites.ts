import { getRowId, isWriteOf, PendingView, type QueuedWrite } from '@/sync';

import type { Comment, Post } from './types';
import { createCommentWrite, deleteCommentWrite, deletePostWrite, setLikeWrite } from './writes';

export type CommentView = Comment & { isPending: boolean };

function setLike(post: Post, isLiked: boolean): Post {
  if (post.isLiked === isLiked) return post;
  return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
}

function addComments(post: Post, count: number): Post {
  return { ...post, commentCount: Math.max(post.commentCount + count, 0) };
}

/** Applies the unsent likes, comments and deletions. */
export function applyPostWrites(posts: readonly Post[], writes: readonly QueuedWrite[]): Post[] {
  const view = new PendingView(posts, getRowId);
  for (const write of writes) {
    if (isWriteOf(write, setLikeWrite)) {
      view.updateRow(write.payload.id, (post) => setLike(post, write.payload.isLiked));
    }
    if (isWriteOf(write, createCommentWrite)) {
      view.updateRow(write.payload.postId, (post) => addComments(post, 1));
    }
    if (isWriteOf(write, deleteCommentWrite)) {
      view.updateRow(write.payload.postId, (post) => addComments(post, -1));
    }
    if (isWriteOf(write, deletePostWrite)) view.removeRow(write.payload.id);
  }
  return view.rows;
}

/** Takes a post's comments newest first, and returns them oldest first with the unsent ones last. */
export function applyCommentWrites(
  postId: string,
  comments: readonly Comment[],
  writes: readonly QueuedWrite[],
): CommentView[] {
  const view = new PendingView([...comments].reverse(), getRowId);
  for (const write of writes) {
    if (isWriteOf(write, createCommentWrite) && write.payload.postId === postId) {
      view.addRow(write.payload);
    }
    if (isWriteOf(write, deleteCommentWrite)) view.removeRow(write.payload.id);
  }
  return view.rows.map((comment) => ({ ...comment, isPending: view.pendingKeys.has(comment.id) }));
}
