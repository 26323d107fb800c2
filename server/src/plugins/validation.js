import fastifyPlugin from 'fastify-plugin';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { validateInput } from '../lib/validation.js';

export default fastifyPlugin(async function registerValidation(app) {
  app.setValidatorCompiler(
    ({ schema }) =>
      input =>
        validateInput(schema, input),
  );
  app.setSerializerCompiler(serializerCompiler);
});
