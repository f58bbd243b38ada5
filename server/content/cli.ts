import { Command, CommanderError, InvalidArgumentError, Option } from 'commander';
import { changeStatus, type StatusOptions } from './commands/changeStatus';
import { checkContent } from './commands/checkContent';
import type { CommandContext } from './commands/context';
import { exportContent } from './commands/exportContent';
import { importCentres } from './commands/importCentres';
import { importContent } from './commands/importContent';
import { importPlaces } from './commands/importPlaces';
import { INPUT_LIMITS } from './limits';
import { PLACE_SCOPES } from './places/buildPlaces';
import { PLACE_COLUMNS } from './places/columns';
import { CENTRE_COLUMNS } from './readers/centresFile';
import type { Exclusion } from './readers/table';
import { foldKey } from './values';

const HELP_FOOTER = `
DATABASE_PATH names the database (default: data/jalon.db).
Files are UTF-8. Limits: a bundle, ${INPUT_LIMITS.bundleMegabytes} MB; a CSV file, \
${INPUT_LIMITS.tableMegabytes} MB and ${INPUT_LIMITS.tableRows} rows;
any other file, ${INPUT_LIMITS.textMegabytes} MB. The manual is docs/editors.md.`;

function splitAssignment(argument: string): [name: string, value: string] {
  const index = argument.indexOf('=');
  if (index < 1) throw new InvalidArgumentError('Expected the form NAME=VALUE.');
  return [argument.slice(0, index), argument.slice(index + 1)];
}

function collectExclusion(argument: string, exclusions: Exclusion[] = []): Exclusion[] {
  const [column, value] = splitAssignment(argument);
  return [...exclusions, { column, value }];
}

function createColumnOption(fields: string[]): Option {
  const fieldList = fields.join(', ');
  const description = `read a field from the column with this header (repeatable). Fields: ${fieldList}`;
  return new Option('--column <field=header>', description).argParser(
    (argument, overrides: Record<string, string> | undefined) => {
      const [name, header] = splitAssignment(argument);
      const field = fields.find(candidate => foldKey(candidate) === foldKey(name));
      if (!field) throw new InvalidArgumentError(`Expected one of the fields ${fieldList}.`);
      return { ...overrides, [field]: header };
    },
  );
}

function addContentCommands(program: Command, context: CommandContext): void {
  const pathsDescription = 'JSON bundles, content directories or directories of one sheet';
  program
    .command('import')
    .description('validate, then add or replace records by id, all or nothing')
    .argument('<path...>', pathsDescription)
    .action((paths: string[]) => importContent(paths, context));
  program
    .command('check')
    .description('validate without writing, and list the work left for translators')
    .argument('<path...>', pathsDescription)
    .action((paths: string[]) => checkContent(paths, context));
  program
    .command('export')
    .description('write all content as a bundle that import reads')
    .argument('<file>', 'the JSON file to write')
    .action((file: string) => exportContent(file, context));
  program
    .command('archive')
    .description('withdraw a sheet from the app')
    .argument('<id>', "the sheet's id")
    .option('--places', 'archive the places that share its text instead')
    .action((id: string, options: StatusOptions) => changeStatus(id, 'archived', options, context));
  program
    .command('publish')
    .description('show a draft or archived sheet in the app')
    .argument('<id>', "the sheet's id")
    .option('--places', 'publish the places that share its text instead')
    .action((id: string, options: StatusOptions) =>
      changeStatus(id, 'published', options, context),
    );
}

function addTableCommands(program: Command, context: CommandContext): void {
  const scopeDescription = 'the area that a place serves, unless its row has a scope';
  program
    .command('places')
    .description('make a local sheet from each row of a CSV file, all sharing one text')
    .argument('<file>', 'a CSV file with a name and a commune per row')
    .requiredOption('--like <sheet>', 'the sheet that gives the text, needs, ages and levels')
    .addOption(
      new Option('--scope <scope>', scopeDescription).choices(PLACE_SCOPES).default('department'),
    )
    .addOption(createColumnOption(Object.keys(PLACE_COLUMNS)))
    .option(
      '--exclude <header=value>',
      'leave out rows with this value (repeatable)',
      collectExclusion,
    )
    .option('--archive-missing', "archive the sheet's places that the file no longer lists")
    .option('--source-name <name>', "the file's publisher, in place of the sheet's source")
    .option('--source-date <date>', "the file's date, such as 2026-03-31")
    .action((file: string, { like, column, exclude, ...options }) =>
      importPlaces(
        file,
        { ...options, templateId: like, columns: column, exclusions: exclude },
        context,
      ),
    );
  program
    .command('centres')
    .description('replace city centres with exact ones from a CSV file')
    .argument('<file>', 'a CSV file with an INSEE code, a latitude and a longitude per row')
    .addOption(createColumnOption(Object.keys(CENTRE_COLUMNS)))
    .action((file: string, { column }) => importCentres(file, column, context));
}

/** Runs the command that `args` names, and returns the exit code. */
export function runCli(args: string[], context: CommandContext): number {
  const program = new Command('npm run content --')
    .description("Edit Jalon's content database. A running server shows changes at once.")
    .addHelpText('after', HELP_FOOTER)
    .showHelpAfterError('Add --help for usage.')
    .configureOutput({
      writeOut: text => context.print(text.trimEnd()),
      writeErr: text => context.printNotice(text.trimEnd()),
    })
    .exitOverride();
  addContentCommands(program, context);
  addTableCommands(program, context);

  try {
    program.parse(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    context.printNotice(`Failed. Nothing was changed.\n${(error as Error).message}`);
    return 1;
  }
}
