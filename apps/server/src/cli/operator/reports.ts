import { withDatabase } from './database.ts';
import { print, toTheSecond, type OperatorOptions } from './output.ts';

/** Indented, so that no line of it can pass for another record. */
const quoted = (text: string | null) => (text ? text.split(/\r?\n/).map((line) => `    ${line}`) : []);

export async function listRequests(options: OperatorOptions): Promise<void> {
  const requests = await withDatabase(options, (db) =>
    db
      .selectFrom('languageRequests')
      .innerJoin('users', 'users.id', 'userId')
      .selectAll('languageRequests')
      .select('displayName as username')
      .orderBy('sentAt')
      .execute(),
  );
  if (requests.length === 0 && !options.json) console.error('No language requests.');
  for (const request of requests) {
    print(request, options, ({ sentAt, language, username, note }) => [
      `${toTheSecond(sentAt)}  ${language}  from ${username}`,
      ...quoted(note),
    ]);
  }
}

export async function listErrors(options: OperatorOptions): Promise<void> {
  const reports = await withDatabase(options, (db) =>
    db.selectFrom('errorReports').selectAll().orderBy('receivedAt').orderBy('at').execute(),
  );
  if (reports.length === 0 && !options.json) console.error('No error reports.');
  for (const report of reports) {
    print(report, options, ({ at, kind, code, appVersion, message }) => [
      `${toTheSecond(at)}  ${kind}  ${code}  app ${appVersion}`,
      ...quoted(message),
    ]);
  }
}
