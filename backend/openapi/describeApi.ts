import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };
import { addApiRoutes } from '../app';
import type { Services } from '../services';
import { errorReply, namedSchemas, REPLIES } from './replies';

/** The OpenAPI description, made from the real routes and the schemas that check their requests. */
export async function describeApi(services: Services) {
  const app = Fastify().withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  const toJsonSchema = createJsonSchemaTransform({ schemaRegistry: namedSchemas });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'GTD Organizer',
        version: manifest.version,
        license: { name: manifest.license, identifier: manifest.license },
      },
      servers: [{ url: 'https://localhost:8443' }],
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const response = { ...REPLIES[route.url], default: errorReply };
      return toJsonSchema({ ...route, schema: { ...route.schema, response } });
    },
    transformObject: createJsonSchemaTransformObject({ schemaRegistry: namedSchemas }),
  });
  await addApiRoutes(app, services);
  await app.ready();
  const description = app.swagger();
  await app.close();
  return description;
}
