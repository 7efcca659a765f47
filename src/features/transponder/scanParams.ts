/** The route params of a screen with the ID field. The scanner sets them when it returns. */
export type ScanResultParams =
  { scanOutcome: 'scanned'; transponderId: string } | { scanOutcome: 'typeInstead' } | undefined;

export type FormRouteName = 'FirstRun' | 'EditTransponder';
