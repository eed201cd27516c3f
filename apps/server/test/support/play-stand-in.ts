import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

const PACKAGE_NAME = 'test.center.app';
const ACCESS_TOKEN = 'stand-in-access-token';
const PURCHASES = '/androidpublisher/v3/applications/:packageName/purchases';

/** Google's token endpoint and the two Play calls that the server makes, as documented. */
export async function startPlayStandIn() {
  const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const state = { purchases: new Map<string, object>(), voided: [] as string[], outage: 0 };
  const app = Fastify({ routerOptions: { maxParamLength: 1000 }, forceCloseConnections: true });

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_, body) => Object.fromEntries(new URLSearchParams(body)),
  );
  app.post('/token', async ({ body }) => {
    await jwtVerify(body.assertion, keys.publicKey, { audience: `${apiUrl}/token` });
    return { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 };
  });

  const preHandler = async ({ headers, params }, reply) => {
    if (state.outage) return reply.code(state.outage).send({});
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return reply.code(401).send({});
    if (params.packageName !== PACKAGE_NAME) return reply.code(400).send({});
  };
  app.get(
    `${PURCHASES}/products/:product/tokens/:token`,
    { preHandler },
    async ({ params }, reply) => {
      return state.purchases.get(params.token) ?? reply.code(400).send({});
    },
  );
  app.get(`${PURCHASES}/voidedpurchases`, { preHandler }, async ({ query }) => {
    const index = Number(query.token ?? 0);
    const purchaseToken = state.voided[index];
    if (!purchaseToken) return {};
    return {
      voidedPurchases: [{ purchaseToken }],
      tokenPagination: { nextPageToken: `${index + 1}` },
    };
  });

  const apiUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    state,
    close: () => app.close(),
    settings: {
      apiUrl,
      packageName: PACKAGE_NAME,
      acceptTestPurchases: false,
      serviceAccount: {
        client_email: 'server@center.test',
        private_key: keys.privateKey,
        token_uri: `${apiUrl}/token`,
      },
    },
    sell(fields) {
      const token = `token.${crypto.randomUUID()}`;
      state.purchases.set(token, { purchaseState: 0, ...fields });
      return token;
    },
  };
}
