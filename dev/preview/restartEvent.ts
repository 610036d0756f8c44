/** The window event on which the preview remounts the app, as a cold start would, without loading the bundle again. */
export const RESTART_EVENT_NAME = 'fanstead:restart';
