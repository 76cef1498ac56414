import type { ErrorReport } from '@mvm/protocol';
import Constants from 'expo-constants';
import { request } from './api';

export function postErrorReport(report: Omit<ErrorReport, 'appVersion'>, server?: string): Promise<undefined> {
  const appVersion = Constants.expoConfig?.version ?? 'unknown';
  return request('reportError', { server, body: { ...report, appVersion } });
}
