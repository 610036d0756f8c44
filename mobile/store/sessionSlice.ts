import type { Membership, UserProfile } from '@fanstead/domain/schemas/auth';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Holds no tokens: those are kept in secure storage only. */
export interface SessionState {
  user: UserProfile | null;
  memberships: Membership[];
  activeCompanyId: string | null;
}

const initialState: SessionState = { user: null, memberships: [], activeCompanyId: null };

function findActiveMembership({ memberships, activeCompanyId }: SessionState): Membership | null {
  return memberships.find(({ companyId }) => companyId === activeCompanyId) ?? null;
}

/** Identifies the user and company that a request, a cache or live state belongs to. */
export function createScopeKey(userId: string | undefined, companyId: string | null): string {
  return `${userId ?? ''}:${companyId ?? ''}`;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, action: PayloadAction<Partial<SessionState>>) {
      const session = { ...state, ...action.payload };
      // A user who was removed from the active company returns to the company picker.
      return { ...session, activeCompanyId: findActiveMembership(session)?.companyId ?? null };
    },
    sessionEnded: () => initialState,
  },
  selectors: {
    selectActiveMembership: findActiveMembership,
    selectScopeKey: (state) => createScopeKey(state.user?.id, state.activeCompanyId),
  },
});

export const { sessionChanged, sessionEnded } = sessionSlice.actions;
export const { selectActiveMembership, selectScopeKey } = sessionSlice.selectors;
