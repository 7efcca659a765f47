import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { isSaveFailingAtom } from '../atoms/runtimeAtoms';
import { Notice } from './Notice';

export function SaveFailedNotice() {
  const { t } = useTranslation();
  return useAtomValue(isSaveFailingAtom) ? (
    <Notice tone="error" text={t('common.saveFailed')} />
  ) : null;
}
