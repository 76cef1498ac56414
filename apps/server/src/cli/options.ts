import { type Command, Option } from 'commander';
import { flagOf, type Setting, variableOf } from '../platform/settings.ts';

export type Flags = Partial<Record<string, string | boolean>>;

export function withSettings(command: Command, table: Record<string, Setting>): Command {
  for (const [name, { placeholder, help, fallback }] of Object.entries(table)) {
    const flag = placeholder ? `${flagOf(name)} <${placeholder}>` : flagOf(name);
    command.addOption(new Option(flag, `${help} (${variableOf(name)}${fallback ? `, default ${fallback}` : ''})`));
  }
  return command;
}
