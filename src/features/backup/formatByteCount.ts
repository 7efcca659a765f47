import { i18n } from '../../core/i18n/i18n';
import { roundToTenths } from '../../core/timing/format';

/** `48 kB`, `2.4 MB`, `2 GB`: decimal units, as Android's file dialogs show them. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.round(byteCount / 1e3);
  const megabytes = roundToTenths(byteCount / 1e6);
  if (kilobytes < 1000) {
    return i18n.t('backup.size.kB', { value: kilobytes });
  }
  return megabytes < 1000
    ? i18n.t('backup.size.MB', { value: megabytes })
    : i18n.t('backup.size.GB', { value: roundToTenths(byteCount / 1e9) });
}
