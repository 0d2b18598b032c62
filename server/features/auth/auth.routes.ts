import { authRoutes as routes } from '../../../core/contract/auth.contract';
import { serve, serveUnwrapped } from '../../services/endpoint';
import { createSocketToken, revokeToken, signOut } from './sessions.service';
import { requestCode, showSignInCode, verifySignIn } from './sign-in.service';

export const authEndpoints = [
  serve(routes.requestCode, async (work, { body }) => {
    await requestCode(work, body.email);
    return { accepted: true as const };
  }),
  serveUnwrapped(routes.verifySignIn, async (work, { body }) => ({
    value: await verifySignIn(work, body),
  })),
  serve(routes.createSocketToken, createSocketToken),
  serve(routes.signOut, signOut),
  serve(routes.revokeToken, (work, { body }) => revokeToken(work, body.digest)),
  serve(routes.showSignInCode, (caller, { params }) =>
    showSignInCode(caller, params.id),
  ),
];
