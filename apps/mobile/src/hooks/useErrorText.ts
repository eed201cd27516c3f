import type { RefusalCode, ValidationKey } from '@center/core/contracts';

import { useWording } from '@contexts/Wording';
import { errors } from '@locales/en/errors';
import { ApiError } from '@services/apiError';

// A refusal code or a validation key without a translation stops here, at compile time.
const REQUEST_ERRORS = errors.request satisfies Record<RefusalCode, string>;
const FIELD_ERRORS = errors.field satisfies Record<ValidationKey, string>;

function isFieldError(error: unknown): error is ValidationKey {
  return typeof error === 'string' && Object.hasOwn(FIELD_ERRORS, error);
}

/** Words for a failed request or a form's validation key, in the reader's language. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useWording();
  return (error) => {
    if (isFieldError(error)) return t(`errors.field.${error}`);
    // A newer server can refuse with a code that this version has never heard of.
    const isKnown = error instanceof ApiError && error.code in REQUEST_ERRORS;
    return isKnown ? t(`errors.request.${error.code}`) : t('errors.unknown');
  };
}
