import * as api from '@oddjobs/core/api/accounts';
import { createAvatarUpload } from '@oddjobs/core/api/photos';
import type { Feature } from '../../context';
import { servePhotos } from '../photos/serve';
import { issueUpload } from '../photos/uploads';
import { replacePassword, updateDetails } from './details';
import { mailResetCode, requestResetCode, resetPassword } from './password-reset';
import { signOut, sweepSessions } from './sessions';
import { register, signIn } from './sign-in';
import { findUser } from './users';

export const accounts: Feature = {
  routes(route, context) {
    route(api.register, ({ body }) => register(context, body));
    route(api.signIn, ({ body }) => signIn(context, body));
    route(api.signOut, ({ sessionId }) => signOut(context, sessionId));
    route(api.requestResetCode, ({ body }) => requestResetCode(context, body.email));
    route(api.resetPassword, ({ body }) => resetPassword(context, body));

    route(api.getMe, ({ userId }) => findUser(context.db, userId));
    route(api.updateMe, ({ userId, body }) => updateDetails(context, userId, body));
    route(api.changePassword, ({ body, ...caller }) => replacePassword(context, caller, body));

    route(createAvatarUpload, ({ userId, body }) =>
      issueUpload(context, { ownerId: userId, folder: 'avatars', subjectId: userId }, body.key),
    );
    servePhotos(route, context, 'avatars');
  },
  tasks: { mailResetCode },
  sweeps: [sweepSessions],
};
