import { emailSchema } from '@fanstead/domain/schemas/auth';
import { idSchema, languageSchema, roleSchema } from '@fanstead/domain/schemas/common';
import { companyRequestSchema } from '@fanstead/domain/schemas/company';
import { Command, InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';
import { createCompany, inviteMember, listCompanies, resetPassword } from './actions';
import { runAction } from './runAction';

function createOptionParser<T>(schema: z.ZodType<T>): (value: string) => T {
  return (value) => {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    throw new InvalidArgumentError(result.error.issues.map(({ message }) => message).join('; '));
  };
}

function createLanguageOption(): Option {
  return new Option('--language <code>', 'language of the invitation').choices(languageSchema.options).default('en');
}

export function createProgram(): Command {
  const { name: nameSchema, timezone: timezoneSchema } = companyRequestSchema.shape;
  const parseEmail = createOptionParser(emailSchema);
  const program = new Command('fanstead').description("Administers a Fanstead server. Reads the server's environment.");

  const company = program.command('company').description('manage companies');
  company
    .command('create')
    .description('create a company and invite its first admin')
    .requiredOption('--name <name>', 'company name', createOptionParser(nameSchema))
    .requiredOption('--timezone <zone>', 'IANA timezone, such as Europe/Istanbul', createOptionParser(timezoneSchema))
    .requiredOption('--admin-email <address>', "the first admin's e-mail address", parseEmail)
    .addOption(createLanguageOption())
    .action((options) => runAction(createCompany, options));
  company
    .command('list')
    .description('print the id, timezone and name of each company')
    .action((options) => runAction(listCompanies, options));
  company
    .command('invite')
    .description('invite a user to a company, or renew an invitation')
    .requiredOption('--company-id <id>', 'id from "company list"', createOptionParser(idSchema))
    .requiredOption('--email <address>', "the user's e-mail address", parseEmail)
    .addOption(new Option('--role <role>', "the user's role").choices(roleSchema.options).makeOptionMandatory())
    .addOption(createLanguageOption())
    .action((options) => runAction(inviteMember, options));

  const user = program.command('user').description('manage users');
  user
    .command('reset-password')
    .description('mail and print a password reset link')
    .requiredOption('--email <address>', "the user's e-mail address", parseEmail)
    .action((options) => runAction(resetPassword, options));

  return program;
}
