import { Command } from 'commander';
import { withContext } from './with-context';

type Tasks = typeof import('../moderation/operator-tasks');

async function run(task: keyof Tasks, email = ''): Promise<void> {
  const tasks = await import('../moderation/operator-tasks');
  console.log(await withContext((context) => tasks[task](context, email)));
}

const ACCOUNT_TASKS: [name: string, task: keyof Tasks, description: string][] = [
  ['add', 'addModerator', 'Make an account a moderator'],
  ['remove', 'removeModerator', 'Take the role away'],
  ['reinstate', 'reinstate', 'End a suspension'],
  ['delete-account', 'deleteForOwner', 'Delete an account for an owner who cannot sign in'],
];

export function moderatorsCommand(): Command {
  const command = new Command('moderators').description('Manage moderators and suspended accounts');
  command
    .command('list')
    .description('Print every moderator')
    .action(() => run('listModerators'));
  for (const [name, task, description] of ACCOUNT_TASKS) {
    command
      .command(`${name} <email>`)
      .description(description)
      .action((email: string) => run(task, email));
  }
  return command;
}
