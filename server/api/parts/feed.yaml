paths:
  /posts:
    get:
      operationId: listPosts
      summary: The posts that the caller may see, newest first, 20 a page by default.
      parameters:
        - { name: authorId, in: query, schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { description: A page of posts., content: { application/json: { schema: { $ref: '#/components/schemas/PostPage' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPost
      summary: The id of a deleted post answers 404.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PostCreate' } } } }
      responses:
        '201': { description: The stored post., content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } } }
        default: { $ref: '#/components/responses/Error' }
  /posts/{id}:
    get:
      operationId: getPost
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The post., content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePost
      summary: Deletes the caller's post with its photos, likes and comments.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The post is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /posts/{id}/like:
    put:
      operationId: setPostLike
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PostLikeUpdate' } } } }
      responses:
        '200': { description: The post., content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } } }
        default: { $ref: '#/components/responses/Error' }
  /posts/{id}/comments:
    get:
      operationId: listComments
      summary: Newest first, 30 a page by default.
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200': { description: A page of comments., content: { application/json: { schema: { $ref: '#/components/schemas/CommentPage' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createComment
      summary: Notifies the post's author. The id of a deleted comment answers 404.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/CommentCreate' } } } }
      responses:
        '201': { description: The stored comment and its post., content: { application/json: { schema: { $ref: '#/components/schemas/CommentResult' } } } }
        default: { $ref: '#/components/responses/Error' }
  /comments/{id}:
    delete:
      operationId: deleteComment
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The caller's comment is deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Post:
      type: object
      required: [id, author, summit, outingId, caption, photoUrls, thumbnailUrl, likeCount, commentCount, isLiked, hidden, createdAt]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/PublicUser' }
        summit: { $ref: '#/components/schemas/PostSummit' }
        outingId: { type: string, format: uuid, nullable: true, description: Null also for a private outing that the caller is not on. }
        caption: { type: string }
        photoUrls: { type: array, items: { type: string } }
        thumbnailUrl: { type: string, description: The thumbnail of the first photo. }
        likeCount: { type: integer }
        commentCount: { type: integer, description: The comments that the caller may see. }
        isLiked: { type: boolean, description: Whether the caller likes the post. }
        hidden: { type: boolean, description: Hidden by reports pending review. Only its author sees such a post. }
        createdAt: { type: string, format: date-time }
    PostSummit:
      type: object
      required: [id, name, altitudeM, difficulty]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        altitudeM: { type: integer }
        difficulty: { $ref: '#/components/schemas/Difficulty' }
    PostCreate:
      type: object
      additionalProperties: false
      required: [id, summitId, caption, photoIds]
      properties:
        id: { type: string, format: uuid }
        summitId: { type: string, format: uuid }
        outingId: { type: string, format: uuid, description: 'An outing to the same summit that the caller is on, and that has started.' }
        caption: { type: string, maxLength: 2000 }
        photoIds: { type: array, description: The caller's uploads with the purpose post., minItems: 1, maxItems: 10, uniqueItems: true, items: { type: string, format: uuid } }
    PostLikeUpdate:
      type: object
      additionalProperties: false
      required: [isLiked]
      properties:
        isLiked: { type: boolean }
    PostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string, nullable: true }
    Comment:
      type: object
      required: [id, postId, author, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        postId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/PublicUser' }
        body: { type: string }
        createdAt: { type: string, format: date-time }
    CommentCreate:
      type: object
      additionalProperties: false
      required: [id, body]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, minLength: 1, maxLength: 1000, pattern: '[^\s\p{Z}]' }
    CommentResult:
      type: object
      required: [comment, post]
      properties:
        comment: { $ref: '#/components/schemas/Comment' }
        post: { $ref: '#/components/schemas/Post' }
    CommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string, nullable: true }
