import { ignoreNotFound } from '@/api/ignoreNotFound';
import { defineWrite, getResourceKey } from '@/sync';

import { FEED_KEY } from './api';
import { cacheNewComment, cacheNewPost, cachePost, evictComment, evictPost } from './cache';
import { mayBePublished, sendDraft } from './sendDraft';
import type { Comment, Post, PostDraft } from './types';

interface PostDeletion {
  id: string;
  summitName: string;
}

export function toPostDeletion({ id, summit }: Post | PostDraft): PostDeletion {
  return { id, summitName: summit.name };
}

export const createPostWrite = defineWrite({
  type: 'post.create',
  lane: 'media',
  describe: ({ summit }: PostDraft) => `Share your climb of ${summit.name}`,
  requires: ({ summit }) => [getResourceKey('summit', summit.id)],
  send: sendDraft,
  acknowledge: (queryClient, _draft, post) => {
    cacheNewPost(queryClient, post);
    // A post also appears on its author's profile and among its summit's recent outings.
    void queryClient.invalidateQueries();
  },
  getReversal: (draft) =>
    mayBePublished(draft)
      ? { definition: deletePostWrite, payload: toPostDeletion(draft) }
      : undefined,
  openEditor: (navigation, write) => {
    navigation.navigate('Composer', { writeId: write.id });
  },
  dispose: ({ photos }, files) =>
    Promise.all(photos.map(({ file }) => files.deleteStoredFile(file.uri))),
});

export const deletePostWrite = defineWrite({
  type: 'post.delete',
  describe: ({ summitName }: PostDeletion) => `Delete your post of ${summitName}`,
  send: (client, { id }) => client.delete('/posts/{id}', { path: { id } }),
  acknowledge: (queryClient, { id }) => {
    evictPost(queryClient, id);
    void queryClient.invalidateQueries();
  },
});

export const setLikeWrite = defineWrite({
  type: 'post.setLike',
  describe: ({ isLiked }: { id: string; isLiked: boolean }) =>
    isLiked ? 'Like a post' : 'Remove a like',
  sets: ({ id }) => [`like/${id}`],
  send: (client, { id, isLiked }) =>
    client.put('/posts/{id}/like', { path: { id }, body: { isLiked } }).catch(ignoreNotFound),
  acknowledge: (queryClient, _like, post) => {
    if (post) cachePost(queryClient, post);
    else void queryClient.invalidateQueries({ queryKey: FEED_KEY });
  },
});

export const createCommentWrite = defineWrite({
  type: 'comment.create',
  describe: ({ body }: Comment) => `Comment: ${body}`,
  creates: ({ id }) => [getResourceKey('comment', id)],
  send: (client, { id, postId, body }) =>
    client.post('/posts/{id}/comments', { path: { id: postId }, body: { id, body } }),
  acknowledge: (queryClient, _comment, { comment, post }) => {
    cacheNewComment(queryClient, comment);
    cachePost(queryClient, post);
  },
});

export const deleteCommentWrite = defineWrite({
  type: 'comment.delete',
  describe: (_comment: { id: string; postId: string }) => 'Delete a comment',
  requires: ({ id }) => [getResourceKey('comment', id)],
  send: (client, { id }) => client.delete('/comments/{id}', { path: { id } }),
  acknowledge: (queryClient, { id, postId }) => {
    evictComment(queryClient, postId, id);
    void queryClient.invalidateQueries({ queryKey: FEED_KEY });
  },
});

export const feedWrites = [
  createPostWrite,
  deletePostWrite,
  setLikeWrite,
  createCommentWrite,
  deleteCommentWrite,
];
