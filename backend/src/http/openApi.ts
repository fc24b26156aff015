import * as wire from '@camper/domain/sync';
import fastifySwagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Each exported `fooSchema` of the domain becomes the component `Foo`. */
function nameWireSchemas() {
  for (const [name, schema] of Object.entries(wire)) {
    if (schema instanceof z.ZodType && schema !== wire.pullQuerySchema) {
      const id = name[0].toUpperCase() + name.slice(1, -'Schema'.length);
      z.globalRegistry.add(schema, { id });
    }
  }
}

export async function describeRoutes(app: FastifyInstance) {
  nameWireSchemas();
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Camper Travel Logbook', version: '1.0.0' },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ token: [] }],
    },
    transform(document) {
      const { schema, url } = jsonSchemaTransform(document);
      const isPublic = document.route.config?.access === 'public';
      return { url, schema: isPublic ? { ...schema, security: [] } : schema };
    },
    transformObject: jsonSchemaTransformObject,
  });
}

/** Without unused components, and without zod's long pattern for each instant. */
export function openApiText(app: FastifyInstance): string {
  const description = app.swagger();
  const paths = JSON.stringify(description.paths);
  const isUsed = ([name]: [string, unknown]) =>
    !name.endsWith('Input') || paths.includes(`/${name}"`);
  return JSON.stringify(
    description,
    (key, value) => {
      if (key === 'schemas')
        return Object.fromEntries(Object.entries(value).filter(isUsed));
      return value?.format === 'date-time'
        ? { ...value, pattern: undefined }
        : value;
    },
    2
  );
}
