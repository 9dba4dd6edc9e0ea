/** Sets the time zone until the test ends. It exists only in time-zone-environment.js. */
declare function setTimeZone(timeZone: string): void;
