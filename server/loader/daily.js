// Daily work holds the load lock, so a load that still reads "loading" was killed.
export { sweepLoads as default } from './loadOne.js';
