import { z } from 'zod';

import type { EndpointTable } from './endpoint';
import { emailInput, localeSchema, problem, text } from './fields';
import { profileSchema } from './profile';

const codeRequestInput = z.object({ email: emailInput, locale: localeSchema.optional() });

const codeInput = z
  .string(problem('six_digits'))
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, problem('six_digits'));

const tokensSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  /** Ends this sign-in and does nothing else, so a phone can keep it after signing out offline. */
  sign_out_token: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const signInSchema = tokensSchema.extend({ profile: profileSchema, qr_secret: z.string() });
export type SignIn = z.infer<typeof signInSchema>;

export const authEndpoints = {
  'POST /auth/code': {
    summary: 'Mail a one-time code and a sign-in link',
    public: true,
    body: codeRequestInput,
  },
  'POST /auth/verify': {
    summary: 'Sign in with the code, or with the token of the link',
    public: true,
    body: z.union([
      z.object({ email: emailInput, code: codeInput }),
      z.object({ token: text(200) }),
    ]),
    response: signInSchema,
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for new tokens',
    public: true,
    body: z.object({ refresh_token: text(200) }),
    response: tokensSchema,
  },
  'POST /auth/sign-out': {
    summary: 'End this sign-in and its device registration',
    public: true,
    body: z.object({ sign_out_token: text(200) }),
  },
  'POST /me/sign-out-everywhere': { summary: 'End all my sign-ins and change my door secret' },
} satisfies EndpointTable;
