import { VALIDATION_KEYS } from '@center/core/contracts';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

import { Refusal } from '../refusal';

const EXPLANATIONS: Partial<Record<string, string>> = VALIDATION_KEYS;
const ISSUES_NAMED = 5;

function explain(issue: z.core.$ZodIssue, part: string): string {
  const [closest] = issue.code === 'invalid_union' ? issue.errors : [];
  if (closest) return closest.map((inner) => explain(inner, part)).join('; ');
  return `${issue.path.join('.') || part}: ${EXPLANATIONS[issue.message] ?? issue.message}`;
}

/** Requests are cleaned by their zod schema, and responses keep only the fields that theirs names. */
export function speakJson(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'request' }) => (data: unknown) => {
    const { error, data: value } = schema.safeParse(data);
    if (!error) return { value };
    const causes = error.issues.slice(0, ISSUES_NAMED).map((issue) => explain(issue, httpPart));
    throw new Refusal('invalid_request', causes.join('; '));
  });
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        JSON.stringify(schema.parse(data)),
  );

  // Many clients label an empty POST or DELETE as JSON.
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parse(request, body, done)),
  );
}
