import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, key } from '../fields/common';
import { problem } from '../fields/problems';

const photoFolders = ['avatars', 'requests', 'chat'] as const;

export type PhotoFolder = (typeof photoFolders)[number];

/** A photo's path on the server: PUT its bytes there once, then GET it, both with the bearer token. */
export const photoUrl = z
  .string(problem('photoRequired'))
  .regex(/^\/media\/[a-z]{1,10}\/[\da-f-]{36}\/[\da-f-]{36}\.jpg$/, problem('photoRequired'));

export const thumbnailOf = (url: string) => `${url}?size=thumbnail`;

const upload = z.object({ uploadUrl: z.string() });

/** `subjectId` is the user, request or match that the folder belongs to. */
const photoParams = z.object({ subjectId: id, file: z.string().regex(/^[\da-f-]{36}\.jpg$/) });

export const createAvatarUpload = endpoint({
  method: 'POST',
  path: '/me/uploads',
  summary: 'Get an upload URL for a profile photo',
  body: z.object({ key }),
  response: upload,
});

export const createRequestUpload = endpoint({
  method: 'POST',
  path: '/requests/uploads',
  summary: "Get an upload URL for a request's photo. The first also issues the request's id",
  body: z.object({ key, requestId: id.optional() }),
  response: upload.extend({ requestId: id }),
});

export const createChatUpload = endpoint({
  method: 'POST',
  path: '/matches/:matchId/uploads',
  summary: 'Get an upload URL for a photo in a thread',
  params: z.object({ matchId: id }),
  body: z.object({ key }),
  response: upload,
});

export const uploadPhoto = endpoint({
  method: 'PUT',
  path: '/media/:folder/:subjectId/:file',
  summary: 'Send the bytes of a JPEG, PNG, WebP or AVIF to an upload URL. A repeat changes nothing',
  params: photoParams.extend({ folder: z.enum(photoFolders) }),
});

const getPhoto = (folder: PhotoFolder, summary: string) =>
  endpoint({
    method: 'GET',
    path: `/media/${folder}/:subjectId/:file`,
    summary,
    params: photoParams,
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
  });

export const getPhotoIn = {
  avatars: getPhoto('avatars', 'A profile photo'),
  requests: getPhoto('requests', "A request's photo, for its customer and its matched helpers"),
  chat: getPhoto('chat', "A thread's photo, for the two people in it"),
};
