import { Argument, Option, type Command } from 'commander';
import { requireInput } from '../../core/contract/check-input';
import {
  newCompany,
  overtimeRules,
  subscriptionStatuses,
  type SubscriptionStatus,
} from '../../core/contract/company.contract';
import { issueCodeInPerson, lockAccount } from '../features/auth';
import { createCompany, setSubscription } from '../features/company';
import { enterEveryCompany } from '../services/company-scope';
import { StartupError } from '../services/startup-error';
import { withDatabase } from './command-context';
import { report } from './output';

async function create(options: object, command: Command): Promise<void> {
  const company = requireInput(newCompany, options);
  const created = await withDatabase(work => createCompany(work, company));
  report(
    command,
    created,
    `Created ${company.name} (${created.companyId}). ${company.adminEmail} can sign in as its admin.`,
  );
}

async function list(_options: object, command: Command): Promise<void> {
  const companies = (await withDatabase(enterEveryCompany)).map(
    ({ companyId, company: { name, timezone, subscriptionStatus } }) => ({
      id: companyId,
      name,
      timezone,
      subscriptionStatus,
    }),
  );
  const lines = companies.map(company =>
    Object.values(company)
      .join('  ')
      .replace(/\p{Cc}/gu, ' '),
  );
  report(command, companies, lines.join('\n') || 'No companies yet.');
}

async function subscribe(
  companyId: string,
  subscriptionStatus: SubscriptionStatus,
  _options: object,
  command: Command,
): Promise<void> {
  await withDatabase(async work => {
    const scope = (await enterEveryCompany(work)).find(
      company => company.companyId === companyId,
    );
    if (!scope) {
      throw new StartupError(
        `No company has the id ${companyId}: see "jsm company list".`,
      );
    }
    await setSubscription(scope, subscriptionStatus);
  });
  report(
    command,
    { companyId, subscriptionStatus },
    `The subscription is now ${subscriptionStatus}.`,
  );
}

async function signInCode(
  email: string,
  _options: object,
  command: Command,
): Promise<void> {
  const issued = await withDatabase(async work => {
    const user = await lockAccount(work, email.trim());
    if (!user) {
      throw new StartupError(`No active account has the address ${email}.`);
    }
    return issueCodeInPerson(work, user.id);
  });
  report(
    command,
    issued,
    `Code: ${issued.code}\nLink: ${issued.link}\nEither works once, for 10 minutes.`,
  );
}

export function addAccountCommands(program: Command): void {
  const company = program
    .command('company')
    .description('create and list companies');
  company
    .command('create')
    .description('create an active company and its first admin')
    .requiredOption('--name <name>')
    .requiredOption('--timezone <zone>', 'such as America/Chicago')
    .requiredOption('--admin-name <name>')
    .requiredOption('--admin-email <email>')
    .addOption(
      new Option('--overtime-rule <rule>', 'weekly40 unless given').choices(
        overtimeRules,
      ),
    )
    .action(create);
  company.command('list').description('list the companies').action(list);

  program
    .command('subscription')
    .description("set a company's subscription")
    .command('set')
    .argument('<companyId>')
    .addArgument(new Argument('<status>').choices(subscriptionStatuses))
    .action(subscribe);

  program
    .command('sign-in-code')
    .description('print a fresh code and link, for when mail fails')
    .argument('<email>')
    .action(signInCode);
}
