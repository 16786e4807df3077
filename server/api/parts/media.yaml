paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Stores a JPEG or PNG of up to 2 MB, or for a certificate a JPEG, PNG or PDF of up to 8 MB. An upload that nothing attaches is deleted after a week.
      parameters:
        - { name: purpose, in: query, required: true, schema: { $ref: '#/components/schemas/MediaPurpose' } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201': { description: The stored upload., content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } } }
        default: { $ref: '#/components/responses/Error' }
  /media/{id}:
    get:
      operationId: downloadMedia
      summary: The upload's purpose decides who may download it.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: thumbnail, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: A JPEG or a PDF.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
            Vary: { required: true, schema: { type: string } }
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MediaPurpose: { type: string, enum: [post, chat, profile, certificate] }
    Media:
      type: object
      description: >-
        URLs are relative to the API and need the bearer token. An operation that attaches an expired
        upload answers 422 media_missing, with the ids to upload again as the keys of fields.
      required: [id, url, thumbnailUrl, contentType, width, height]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        thumbnailUrl: { type: string, description: The same as url for a PDF. }
        contentType: { type: string }
        width: { type: integer, description: 'In pixels, or 0 for a PDF.' }
        height: { type: integer, description: 'In pixels, or 0 for a PDF.' }
