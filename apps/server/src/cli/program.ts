import { Command, CommanderError, Option } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import {
  flagOf,
  MODEL_SETTINGS,
  readSettings,
  readValues,
  BadSetting,
  type Setting,
  SETTINGS,
  variableOf,
} from '../platform/settings.ts';
import type { CaptionFlags } from './caption/caption.ts';
import { EXIT_USAGE, runToExit } from './exit.ts';
import type { OperatorOptions } from './operator/output.ts';
import type { BuildWeb } from './web-build.ts';

type Flags = Partial<Record<string, string | boolean>>;

function withSettings(command: Command, table: Record<string, Setting>): Command {
  for (const [name, { placeholder, help, fallback }] of Object.entries(table)) {
    const flag = placeholder ? `${flagOf(name)} <${placeholder}>` : flagOf(name);
    command.addOption(new Option(flag, `${help} (${variableOf(name)}${fallback ? `, default ${fallback}` : ''})`));
  }
  return command;
}

const DATA_SETTINGS = { dataDir: SETTINGS.dataDir };

const operatorOptions = (flags: Flags): OperatorOptions => ({
  ...readValues(DATA_SETTINGS, flags, process.env),
  json: flags.json === true,
});

/** These work on the data folder, so they need no account, and the server may be running. */
function addOperatorCommands(program: Command): void {
  const command = (name: string, description: string) =>
    withSettings(program.command(name), DATA_SETTINGS)
      .description(description)
      .option('--json', 'print each record as a line of JSON');

  command('requests', 'list the languages that hosts have asked for, oldest first').action(async (flags: Flags) => {
    const { listRequests } = await import('./operator/reports.ts');
    await listRequests(operatorOptions(flags));
  });

  command('errors', "list the apps' error reports, oldest first").action(async (flags: Flags) => {
    const { listErrors } = await import('./operator/reports.ts');
    await listErrors(operatorOptions(flags));
  });

  command('reset-password', 'give a host a new password, and sign them out everywhere')
    .argument('<username>')
    .action(async (username: string, flags: Flags) => {
      const { resetPassword } = await import('./operator/reset-password.ts');
      await resetPassword(username, operatorOptions(flags));
    });
}

/** Each command's code is loaded only when it runs, which keeps help and refusals instant. */
function createProgram(buildWeb?: BuildWeb): Command {
  const program = new Command('mvm')
    .description('Video meetings with live translated captions.')
    .version(manifest.version)
    .exitOverride();

  withSettings(program.command('serve'), SETTINGS)
    .description('run the server')
    .action(async (flags: Flags) => {
      const settings = readSettings(flags, process.env);
      const { serve } = await import('./serve.ts');
      await serve(settings, buildWeb);
    });

  const captionCommand = program
    .command('caption')
    .description('caption and translate recordings')
    .argument('<file...>', 'WAV, FLAC or MP3 recordings')
    .requiredOption('--languages <codes>', 'the languages spoken and read, such as en,ja,zh')
    .addOption(new Option('--format <format>', 'print a transcript, as the app saves it').choices(['text', 'vtt']))
    .option('--read <code>', "the transcript's language beside the original (default: the first of --languages)")
    .addOption(new Option('--json', 'print each line as JSON').conflicts(['format', 'read']))
    .option('--terms <file>', 'names and terms to expect: one on a line, "term = translation", or CSV');
  withSettings(captionCommand, MODEL_SETTINGS).action(async (files: string[], flags: Flags & CaptionFlags) => {
    const models = readValues(MODEL_SETTINGS, flags, process.env);
    const { caption } = await import('./caption/caption.ts');
    await caption(files, flags, models);
  });

  withSettings(program.command('doctor'), SETTINGS)
    .description('check that this machine can run the server with these settings')
    .action(async (flags: Flags) => {
      const settings = readSettings(flags, process.env);
      const { doctor } = await import('./doctor.ts');
      await doctor(settings, buildWeb);
    });

  addOperatorCommands(program);
  return program;
}

export function runMvm(buildWeb?: BuildWeb): Promise<never> {
  return runToExit(async () => {
    // npm runs scripts in the project's root, but relative paths mean the folder where the command was typed.
    if (process.env.INIT_CWD) process.chdir(process.env.INIT_CWD);
    try {
      await createProgram(buildWeb).parseAsync();
    } catch (error) {
      if (error instanceof BadSetting) console.error(error.message);
      else if (!(error instanceof CommanderError)) throw error;
      // Commander has printed its own message, and also throws after --help and --version.
      if (error instanceof BadSetting || error.exitCode !== 0) process.exitCode = EXIT_USAGE;
    }
  });
}
