import { Command, CommanderError, Option } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { BadSetting } from '../platform/setting-readers.ts';
import { MODEL_SETTINGS, readSettings, readValues, SETTINGS, WORKER_SETTINGS } from '../platform/settings.ts';
import { IS_CHECKOUT } from '../platform/installation.ts';
import type { CaptionFlags } from './caption/caption.ts';
import { EXIT_USAGE, runToExit } from './exit.ts';
import { addOperatorCommands } from './operator/commands.ts';
import { type Flags, withSettings } from './options.ts';
import type { BuildWeb } from './web-build.ts';

/** Each command's code is loaded only when it runs, which keeps help and refusals instant. */
export function createProgram(buildWeb?: BuildWeb): Command {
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

  withSettings(program.command('worker'), WORKER_SETTINGS)
    .description('caption meetings for servers on other machines')
    .action(async (flags: Flags) => {
      const settings = readValues(WORKER_SETTINGS, flags, process.env);
      const { work } = await import('./worker.ts');
      await work(settings);
    });

  const captionCommand = program
    .command('caption')
    .description('caption and translate recordings')
    .argument('<file...>', 'recordings, of sound or video')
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
      const { doctor } = await import('./doctor/doctor.ts');
      await doctor(settings, buildWeb);
    });

  addOperatorCommands(program);
  return program;
}

export function runMvm(buildWeb?: BuildWeb): Promise<never> {
  return runToExit(async () => {
    // npm runs scripts in the project's root, but relative paths mean the folder where the command was typed.
    if (IS_CHECKOUT && process.env.INIT_CWD) process.chdir(process.env.INIT_CWD);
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
