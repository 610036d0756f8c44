// moment ships no types for its locale files.
declare module 'moment/locale/*';
