// The preview's `localStorage` layout. The screenshot tool writes it before the app loads.
export const STORAGE_PREFIX = 'app:';
export const SECURE_STORAGE_PREFIX = 'secure:';
export const DIRECTION_STORAGE_KEY = 'direction';
