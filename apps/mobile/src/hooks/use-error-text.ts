import { useTranslation } from 'react-i18next';
import { failureCode } from '@/services/api/errors';

/** Says what went wrong with a request, in the reader's language. For a bare code, use ``t(`error.${code}`)``. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(`error.${failureCode(error)}`);
}
