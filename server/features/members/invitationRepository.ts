import { invitationSchema } from '@fanstead/domain/schemas/member';
import type { Invitation } from '@fanstead/domain/schemas/member';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { AccountTables } from '../auth/tables';

const INVITATION_COLUMNS = invitationSchema.keyof().options;

export function findInvitations(database: Database, companyId: string): Promise<Invitation[]> {
  return database
    .selectFrom('invitations')
    .select(INVITATION_COLUMNS)
    .where('companyId', '=', companyId)
    .orderBy('email')
    .execute();
}

export function findInvitation(database: Database, companyId: string, id: string): Promise<Invitation | undefined> {
  return database
    .selectFrom('invitations')
    .select(INVITATION_COLUMNS)
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findInvitationByCode(database: Database, codeHash: string): Promise<Invitation | undefined> {
  return database
    .selectFrom('invitations')
    .select(INVITATION_COLUMNS)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
}

/** Replaces the company's earlier invitation of the same e-mail address, and keeps its id. */
export function upsertInvitation(
  database: Database,
  invitation: Insertable<AccountTables['invitations']>,
): Promise<Invitation> {
  return database
    .insertInto('invitations')
    .values(invitation)
    .onConflict((conflict) => conflict.columns(['companyId', 'email']).doUpdateSet(invitation))
    .returning(INVITATION_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteInvitation(database: Database, companyId: string, id: string): Promise<void> {
  await database.deleteFrom('invitations').where('companyId', '=', companyId).where('id', '=', id).execute();
}
