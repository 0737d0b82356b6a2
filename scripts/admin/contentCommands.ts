import type {Command} from 'commander';
import {loadRegisterCigars} from '../registerData';
import {importRegister} from './importRegister';
import type {RunCommand} from './project';
import {validateContent} from './validateContent';

export function addContentCommands(
  program: Command,
  runCommand: RunCommand,
): void {
  program
    .command('import-register')
    .description('add the cigars of a JSON file to the register')
    .argument('[file]', 'defaults to data/register-cigars.json')
    .option('--overwrite', 'also replace cigars that are already there', false)
    .action((filePath: string | undefined, {overwrite}: {overwrite: boolean}) =>
      runCommand(async ({firestore}) => {
        const {addedCount, existingCount} = await importRegister(
          firestore,
          loadRegisterCigars(filePath),
          overwrite,
        );
        return [
          `Added: ${addedCount}`,
          `${overwrite ? 'Replaced' : 'Already there, unchanged'}: ${existingCount}`,
        ];
      }),
    );

  program
    .command('validate-content')
    .description('name each document and field that the app would skip')
    .action(() =>
      runCommand(async ({firestore}) => {
        const {documentCount, problems} = await validateContent(firestore);
        if (problems.length > 0) {
          throw new Error(['invalid documents:', ...problems].join('\n  '));
        }
        return [`No problems. Documents checked: ${documentCount}`];
      }),
    );
}
