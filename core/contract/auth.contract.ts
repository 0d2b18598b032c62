import { emailAddress, filledText, shape } from './fields';
import { replies, route } from './route';

export interface IssuedToken {
  token: string;
}

export interface SignInCode {
  code: string;
  link: string;
}

export const authRoutes = {
  requestCode: route({
    method: 'POST',
    path: '/auth/request-code',
    summary:
      'Email a sign-in code and link. An unknown address gets the same reply.',
    access: 'public',
    body: shape({ email: emailAddress().required() }),
    reply: replies<{ accepted: true }>(),
    status: 202,
  }),
  verifySignIn: route({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade an email and code, or a link token, for a bearer token.',
    access: 'public',
    body: shape({
      email: emailAddress().when('linkToken', ([linkToken], email) =>
        linkToken ? email : email.required(),
      ),
      code: filledText(20).when('linkToken', ([linkToken], code) =>
        linkToken ? code : code.required(),
      ),
      linkToken: filledText(),
    }),
    reply: replies<IssuedToken>(),
  }),
  createSocketToken: route({
    method: 'POST',
    path: '/auth/socket-token',
    summary: 'A token for /ws that is good once, for 60 seconds.',
    access: 'signedIn',
    reply: replies<IssuedToken>(),
  }),
  revokeToken: route({
    method: 'POST',
    path: '/auth/revoke',
    summary:
      'End a token that a device has erased, named by its SHA-256 in hex. An unknown one gets the same reply.',
    access: 'public',
    body: shape({ digest: filledText().length(64).required() }),
    reply: replies<void>(),
    status: 204,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this token and close its sockets.',
    access: 'signedIn',
    admits: ['lapsedSubscription'],
    reply: replies<void>(),
    status: 204,
  }),
  showSignInCode: route({
    method: 'POST',
    path: '/users/:id/sign-in-code',
    summary:
      'A fresh code for a cleaner who does not read email. Each use is logged.',
    access: 'admin',
    reply: replies<SignInCode>(),
  }),
};
