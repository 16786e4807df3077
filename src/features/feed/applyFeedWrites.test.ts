import { buildComment, buildPost } from '@/testing/feedFixtures';

import { applyCommentWrites, applyPostWrites } from './applyFeedWrites';
import { createCommentWrite, deleteCommentWrite, deletePostWrite, setLikeWrite } from './writes';

const buildWrite = ({ type }, payload) => ({
  id: 'write',
  sequence: 0,
  createdAt: 0,
  serverErrorCount: 0,
  type,
  payload,
});
const like = buildWrite(setLikeWrite, { id: 'post-1', isLiked: true });
const unlike = buildWrite(setLikeWrite, { id: 'post-1', isLiked: false });

test('an unsent like adds one to the count', () => {
  expect(applyPostWrites([buildPost()], [like])).toMatchObject([{ isLiked: true, likeCount: 3 }]);
});

test('a like that the server already counts is not added again', () => {
  expect(applyPostWrites([buildPost({ isLiked: true })], [like])).toMatchObject([{ likeCount: 2 }]);
});

test('a like and its removal cancel out', () => {
  expect(applyPostWrites([buildPost()], [like, unlike])).toEqual([buildPost()]);
});

test('an unsent deletion hides the post', () => {
  expect(applyPostWrites([buildPost()], [buildWrite(deletePostWrite, { id: 'post-1' })])).toEqual(
    [],
  );
});

test('comments read oldest first, with the unsent one last', () => {
  const stored = [buildComment({ id: 'newer' }), buildComment({ id: 'older' })];
  const writes = [buildWrite(createCommentWrite, buildComment({ id: 'unsent' }))];

  expect(applyCommentWrites('post-1', stored, writes)).toMatchObject([
    { id: 'older', isPending: false },
    { id: 'newer', isPending: false },
    { id: 'unsent', isPending: true },
  ]);
});

test('an unsent comment stays with its own post', () => {
  expect(
    applyCommentWrites('post-2', [], [buildWrite(createCommentWrite, buildComment())]),
  ).toEqual([]);
});

test('an unsent deletion hides the comment', () => {
  const writes = [buildWrite(deleteCommentWrite, { id: 'comment-1' })];

  expect(applyCommentWrites('post-1', [buildComment()], writes)).toEqual([]);
});
