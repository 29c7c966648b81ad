import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { isBusinessAccess, type Access } from './access.ts';
import { errorResponseSchema } from './errors.ts';

function getSecurityRequirements(access: Access): Record<string, string[]>[] {
  if (access === 'public') return [];
  return [isBusinessAccess(access) ? { sessionToken: [], businessId: [] } : { sessionToken: [] }];
}

/** Collects the routes' schemas for `app.swagger()`. The document is not served. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Valinho API', version: '1.0.0' },
      components: {
        securitySchemes: {
          sessionToken: { type: 'http', scheme: 'bearer' },
          businessId: { type: 'apiKey', in: 'header', name: 'X-Business-Id' },
        },
      },
    },
    transform: (document) => {
      const { access = 'public' } = document.route.config ?? {};
      const schema = {
        ...document.schema,
        description: `Access: ${[access].flat().join(' or ')}. ${document.schema?.description ?? ''}`.trim(),
        security: getSecurityRequirements(access),
        response: { ...(document.schema?.response as object), default: errorResponseSchema },
      };
      return jsonSchemaTransform({ ...document, schema });
    },
    transformObject: jsonSchemaTransformObject,
  });
}
