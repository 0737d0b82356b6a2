import {Option, type Command} from 'commander';
import {omitBy} from 'es-toolkit/object';
import {isUndefined} from 'es-toolkit/predicate';
import {buildLoginEmail} from '../../src/domain/username';
import {toCalendarDate} from '../../src/models/fields';
import type {Member} from '../../src/models/member';
import {
  parseCalendarDate,
  parseDisplayName,
  parseEmail,
  parseLoginDomain,
  parseSeatNumber,
  parseUsername,
} from './argumentParsers';
import {listMembers} from './listMembers';
import {
  createMember,
  resetPassword,
  updateMember,
  type MemberFields,
} from './members';
import type {RunCommand} from './project';

interface MemberOptions {
  loginDomain: string;
  name?: string;
  email?: string;
  /** `--no-seat` gives false. */
  seat?: string | false;
  role?: Member['role'];
  since?: string;
  status?: Member['status'];
}

function toMemberFields(options: MemberOptions): MemberFields {
  return omitBy(
    {
      displayName: options.name,
      email: options.email,
      seatNumber: options.seat === false ? null : options.seat,
      role: options.role,
      memberSince: options.since,
      status: options.status,
    },
    isUndefined,
  );
}

function addUsernameCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .argument('<username>', 'the name to sign in with', parseUsername)
    .addOption(
      new Option(
        '--login-domain <domain>',
        'the domain that the app was built with',
      )
        .env('LOGIN_EMAIL_DOMAIN')
        .argParser(parseLoginDomain)
        .makeOptionMandatory(),
    );
}

function addFieldOptions(command: Command): Command {
  return command
    .option(
      '--email <address>',
      'the contact address shown in Account',
      parseEmail,
    )
    .option('--seat <seat>', 'a seat that nobody else holds', parseSeatNumber)
    .option(
      '--since <YYYY-MM-DD>',
      'the first day of membership',
      parseCalendarDate,
    )
    .addOption(
      new Option('--role <role>', 'staff get Door Scan and Desk Inbox').choices(
        ['member', 'staff'],
      ),
    );
}

function formatCredentials(username: string, password: string): string[] {
  return [
    `Username: ${username}`,
    `Password: ${password}`,
    'The password is shown only once. The member can change it in Account.',
  ];
}

export function addMemberCommands(
  program: Command,
  runCommand: RunCommand,
): void {
  addFieldOptions(addUsernameCommand(program, 'create-member'))
    .description('issue an account and print its generated password')
    .requiredOption('--name <name>', 'the full name', parseDisplayName)
    .action((username: string, options: MemberOptions) =>
      runCommand(async project => {
        const password = await createMember(
          project,
          buildLoginEmail(username, options.loginDomain),
          {memberSince: toCalendarDate(Date.now()), ...toMemberFields(options)},
        );
        return formatCredentials(username, password);
      }),
    );

  addUsernameCommand(program, 'reset-password')
    .description("print a new password and end the member's sessions")
    .action((username: string, {loginDomain}: MemberOptions) =>
      runCommand(async project => {
        const loginEmail = buildLoginEmail(username, loginDomain);
        return formatCredentials(
          username,
          await resetPassword(project, loginEmail),
        );
      }),
    );

  addFieldOptions(addUsernameCommand(program, 'update-member'))
    .description("change a member's seat, role, status or details")
    .option('--name <name>', 'the full name', parseDisplayName)
    .option('--no-seat', 'remove the seat')
    .addOption(
      new Option(
        '--status <status>',
        'a suspended member is signed out',
      ).choices(['active', 'suspended']),
    )
    .action((username: string, options: MemberOptions) =>
      runCommand(async project => {
        const fields = toMemberFields(options);
        if (Object.keys(fields).length === 0) {
          throw new Error(
            'update-member needs an option such as --seat, --role or --status',
          );
        }
        const loginEmail = buildLoginEmail(username, options.loginDomain);
        await updateMember(project, loginEmail, fields);
        return [`Updated ${username}: ${JSON.stringify(fields)}`];
      }),
    );

  program
    .command('list-members')
    .description('print every member with their seat, role and status')
    .action(() => runCommand(listMembers));
}
