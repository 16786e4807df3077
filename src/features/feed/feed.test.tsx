import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { buildComment, buildPost } from '@/testing/feedFixtures';
import { getLatestWebSocket } from '@/testing/FakeWebSocket';
import { buildOuting, TEST_SUMMIT } from '@/testing/outingFixtures';
import { renderApp } from '@/testing/renderApp';

const post = buildPost();
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const findRequest = (fakeApi, route) => fakeApi.requests.find((request) => request.route === route);

describe('Feed', () => {
  const routes = { 'GET /posts': createPage([post]) };

  test('invites the first post when empty', async () => {
    await renderApp({ routes: { 'GET /posts': createPage([]) } });

    expect(await screen.findByRole('button', { name: 'Share a climb' })).toBeOnTheScreen();
  });

  test('counts a like before the server answers', async () => {
    await renderApp({ routes });
    await pressButton('Like, 2 likes');

    expect(await screen.findByRole('button', { name: 'Unlike, 3 likes' })).toBeOnTheScreen();
  });

  test('shows another climber’s like as it arrives', async () => {
    await renderApp({ routes: { ...routes, 'GET /posts/*': { ...post, likeCount: 3 } } });
    await screen.findByRole('button', { name: 'Like, 2 likes' });
    await act(async () => getLatestWebSocket().receiveFrame('post_changed', { postId: post.id }));

    expect(await screen.findByRole('button', { name: 'Like, 3 likes' })).toBeOnTheScreen();
  });

  test('hides the posts of a blocked climber before the server answers', async () => {
    await renderApp({ routes });
    await pressButton('Options for the post by Jonas Berger');
    await pressButton('Block Jonas Berger');
    await pressButton('Block');

    await waitFor(() => expect(screen.queryByText(post.caption)).toBeNull());
  });

  test('reports a post with the chosen reason', async () => {
    const { fakeApi } = await renderApp({ routes: { ...routes, 'POST /reports': undefined } });
    await pressButton('Options for the post by Jonas Berger');
    await pressButton('Report post');
    await userEvent.press(await screen.findByRole('radio', { name: 'Dangerous advice' }));
    await pressButton('Send report');
    await screen.findByText(/A moderator will take a look/);

    expect(findRequest(fakeApi, 'POST /reports').body).toEqual({
      targetType: 'post',
      targetId: post.id,
      reason: 'Dangerous advice',
    });
  });
});

describe('Post', () => {
  const path = `posts/${post.id}`;
  const routes = { 'GET /posts/*': post, 'GET /posts/*/comments': createPage([buildComment()]) };

  test('lists the comments', async () => {
    await renderApp({ path, routes });

    expect(await screen.findByText('What a morning!')).toBeOnTheScreen();
  });

  test('returns a refused comment to the input', async () => {
    await renderApp({
      path,
      routes: { ...routes, 'POST /posts/*/comments': createErrorResponse(422, 'Not possible.') },
    });
    fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'Well done');
    await pressButton('Send');
    await screen.findByText('Not possible.');

    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Well done');
  });

  test('says when the post is gone', async () => {
    await renderApp({ path, routes: { 'GET /posts/*': createErrorResponse(404, 'Gone') } });

    expect(await screen.findByText('This post isn’t available')).toBeOnTheScreen();
  });
});

describe('Composer', () => {
  test('needs a photo and a summit', async () => {
    await renderApp({ path: 'composer' });
    await pressButton('Post');

    expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the summit you climbed.')).toBeOnTheScreen();
  });

  test('posts the outing that it was opened from', async () => {
    const outing = buildOuting({ status: 'completed' });
    const photos = [{ uri: 'file:///summit.jpg', width: 4, height: 3 }];
    const { fakeApi } = await renderApp({
      path: `composer?outingId=${outing.id}`,
      routes: { 'GET /outings/*': outing, 'POST /media': { id: 'media-1' }, 'POST /posts': post },
      services: { photos: { pickPhotos: async () => ({ photos, rejectedCount: 0 }) } },
    });
    await pressButton('Add photos');
    await pressButton('Post');

    await waitFor(() =>
      expect(findRequest(fakeApi, 'POST /posts')?.body).toMatchObject({
        outingId: outing.id,
        summitId: TEST_SUMMIT.id,
        photoIds: ['media-1'],
      }),
    );
  });
});
