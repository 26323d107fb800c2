import { pathToFileURL } from 'node:url';
import { StartupError } from './errors.js';

/** Returns the default export of the module that `config[variableName]` names, or null if it is unset. */
export async function loadAdapter(config, variableName) {
  const modulePath = config[variableName];
  if (!modulePath) {
    return null;
  }
  const adapterModule = await import(pathToFileURL(modulePath)).catch(error => {
    throw new StartupError(`Cannot load ${variableName}: ${error.message}`);
  });
  if (!adapterModule.default) {
    throw new StartupError(
      `${variableName} (${modulePath}) has no default export`,
    );
  }
  return adapterModule.default;
}
