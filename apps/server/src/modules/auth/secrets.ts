import { createHmac } from 'node:crypto';

import { SIGN_IN_CODE_DIGITS } from '@center/core';

import { isSameSecret } from '../../utils/hashes';

type TokenKind = 'access' | 'refresh' | 'sign-out' | 'link';

/** Everything secret is derived from `APP_SECRET`, so a copy of the database opens nothing. */
export interface Secrets {
  doorSecret: (profile: { id: string; secret_version: number }) => string;
  signInCode: (codeId: string) => string;
  /** A token that carries these fields and proves that we made it. */
  seal: (kind: TokenKind, ...fields: (string | number)[]) => string;
  /** The token's fields, or none if it is not ours. */
  unseal: (kind: TokenKind, token: string) => string[];
}

export function createSecrets(appSecret: string): Secrets {
  const derive = (purpose: string, subject: string): Buffer =>
    createHmac('sha256', appSecret).update(`${purpose}:${subject}`).digest();

  const seal: Secrets['seal'] = (kind, ...fields) => {
    const subject = fields.join('.');
    return `${subject}.${derive(kind, subject).toString('base64url')}`;
  };

  return {
    seal,
    unseal(kind, token) {
      const fields = token.split('.').slice(0, -1);
      return isSameSecret(token, seal(kind, ...fields)) ? fields : [];
    },
    doorSecret: ({ id, secret_version }) =>
      derive('door', `${id}.${secret_version}`).toString('hex'),
    signInCode: (codeId) =>
      String(derive('code', codeId).readUIntBE(0, 6) % 10 ** SIGN_IN_CODE_DIGITS).padStart(
        SIGN_IN_CODE_DIGITS,
        '0',
      ),
  };
}
