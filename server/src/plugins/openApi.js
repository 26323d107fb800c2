import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

function transformRoute(routeDescription) {
  const { schema, url } = jsonSchemaTransform(routeDescription);
  return {
    url,
    schema: routeDescription.route.config?.isPublic
      ? { ...schema, security: [] }
      : schema,
  };
}

export default fastifyPlugin(async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dandali API', version: '1' },
      servers: [{ url: app.context.config.PUBLIC_URL }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ accessToken: [] }],
    },
    transform: transformRoute,
  });

  app.get(
    '/openapi.json',
    { config: { isPublic: true }, schema: { hide: true } },
    async () => app.swagger(),
  );
});
