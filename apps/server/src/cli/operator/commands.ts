import type { Command } from 'commander';
import { readValues, SETTINGS } from '../../platform/settings.ts';
import { type Flags, withSettings } from '../options.ts';
import type { OperatorOptions } from './output.ts';

const DATA_SETTINGS = { dataDir: SETTINGS.dataDir, databaseUrl: SETTINGS.databaseUrl };
const FILE_SETTINGS = { s3Url: SETTINGS.s3Url };

const operatorOptions = (flags: Flags): OperatorOptions => ({
  ...readValues(DATA_SETTINGS, flags, process.env),
  json: flags.json === true,
});

/** These work on the database, so they need no account, and the server may be running. */
export function addOperatorCommands(program: Command): void {
  const command = (name: string, description: string) =>
    withSettings(program.command(name), DATA_SETTINGS)
      .description(description)
      .option('--json', 'print each record as a line of JSON');

  command('requests', 'list the languages that hosts have asked for, oldest first').action(async (flags: Flags) => {
    const { listRequests } = await import('./reports.ts');
    await listRequests(operatorOptions(flags));
  });

  command('errors', "list the apps' error reports, oldest first").action(async (flags: Flags) => {
    const { listErrors } = await import('./reports.ts');
    await listErrors(operatorOptions(flags));
  });

  command('reset-password', 'give a host a new password, and sign them out everywhere')
    .argument('<username>')
    .action(async (username: string, flags: Flags) => {
      const { resetPassword } = await import('./reset-password.ts');
      await resetPassword(username, operatorOptions(flags));
    });

  for (const [verb, description] of [
    ['disable', 'sign a host out, end their live meetings, and refuse their sign-in'],
    ['enable', 'let a disabled host sign in again'],
  ] as const) {
    command(`${verb}-account`, description)
      .argument('<username>')
      .action(async (username: string, flags: Flags) => {
        const { setDisabled } = await import('./accounts.ts');
        await setDisabled(username, verb === 'disable', operatorOptions(flags));
      });
  }

  for (const [verb, description] of [
    ['close', 'refuse new accounts'],
    ['open', 'take new accounts again'],
  ] as const) {
    command(`${verb}-signup`, description).action(async (flags: Flags) => {
      const { setSignUpClosed } = await import('./accounts.ts');
      await setSignUpClosed(verb === 'close', operatorOptions(flags));
    });
  }

  command('meetings', 'list the live meetings, oldest first').action(async (flags: Flags) => {
    const { listLiveMeetings } = await import('./meetings.ts');
    await listLiveMeetings(operatorOptions(flags));
  });

  command('end-meeting', 'end a live meeting for everyone')
    .argument('<meeting>', 'its code, link or id')
    .action(async (meeting: string, flags: Flags) => {
      const { endMeeting } = await import('./meetings.ts');
      await endMeeting(meeting, operatorOptions(flags));
    });

  command('backup', 'copy accounts and meetings, without what was said or shared in them')
    .argument('<folder>', 'a new folder')
    .action(async (folder: string, flags: Flags) => {
      const { backUp } = await import('./backup.ts');
      await backUp(folder, operatorOptions(flags));
    });

  command('restore', 'put a backup into an empty database')
    .argument('<folder>', 'what "mvm backup" made')
    .action(async (folder: string, flags: Flags) => {
      const { restore } = await import('./restore.ts');
      await restore(folder, operatorOptions(flags));
    });

  withSettings(command('foreign-files', 'count the files that a server on another database stored'), FILE_SETTINGS)
    .option('--delete', 'delete them')
    .action(async (flags: Flags) => {
      const { foreignFiles } = await import('./foreign-files.ts');
      const options = { ...operatorOptions(flags), ...readValues(FILE_SETTINGS, flags, process.env) };
      await foreignFiles(options, flags.delete === true);
    });
}
