import {Command} from 'commander';
import {parseProjectId} from './argumentParsers';
import {addContentCommands} from './contentCommands';
import {addMemberCommands} from './memberCommands';
import {withProject, type RunCommand} from './project';
import {describeTarget} from './target';

const HELP_FOOTER = `
Credentials come from GOOGLE_APPLICATION_CREDENTIALS. See docs/staff.md.

Example:
  npm run admin -- --project my-club create-member ana.ruiz --name "Ana Ruiz" --seat 42`;

export function createProgram(output: Pick<Console, 'log'>): Command {
  const program = new Command('npm run admin --')
    .description("Manages the club's members and checks its content.")
    .requiredOption(
      '--project <id>',
      'the Firebase project to act on',
      parseProjectId,
    )
    .configureHelp({showGlobalOptions: true})
    .addHelpText('after', HELP_FOOTER);

  const runCommand: RunCommand = async operation => {
    const {project: projectId} = program.opts<{project: string}>();
    output.log(describeTarget(projectId, process.env));
    const lines = await withProject(projectId, operation);
    output.log(lines.join('\n'));
  };

  addMemberCommands(program, runCommand);
  addContentCommands(program, runCommand);
  return program;
}
