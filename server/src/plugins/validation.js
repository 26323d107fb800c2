import fastifyPlugin from 'fastify-plugin';
import { z } from 'zod';
import { validateInput } from '../lib/validation.js';

/** Parsing drops the fields that `schema` does not list, and throws if the reply does not match it. */
function createSerializer({ schema }) {
  let compiledSchema;
  return data => {
    // Compiling on first use keeps start-up fast.
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(data));
  };
}

export default fastifyPlugin(async function registerValidation(app) {
  app.setValidatorCompiler(
    ({ schema }) =>
      input =>
        validateInput(schema, input),
  );
  app.setSerializerCompiler(createSerializer);
});
