/** Lies over every screen and sheet, as whatever is rendered last does everywhere but on iOS. */
export { Fragment as TopLayer } from 'react';
