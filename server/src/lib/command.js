import { StartupError } from './errors.js';

/** Runs the main function of a command-line entry point. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
