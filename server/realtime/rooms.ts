export function formatCompanyRoom(companyId: string): string {
  return `company:${companyId}`;
}

/** The room for `deviceState` events of one barn, or of all barns when `barnId` is null. */
export function formatStateRoom(companyId: string, barnId: string | null): string {
  return `state:${companyId}:${barnId ?? 'all'}`;
}

export function formatMemberRoom(companyId: string, userId: string): string {
  return `member:${companyId}:${userId}`;
}

export function formatUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function formatSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
