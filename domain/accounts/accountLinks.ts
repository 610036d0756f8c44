/** The last path segment of a mailed link, and the host of the `fanstead://` link that its page opens. */
export const ACCOUNT_LINK_KINDS = ['invitation', 'reset'] as const;
export type AccountLinkKind = (typeof ACCOUNT_LINK_KINDS)[number];
