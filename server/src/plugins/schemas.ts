import type { FastifyInstance } from 'fastify';
import { ResponseSerializationError, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/**
 * Validates requests and responses with compiled schemas. Parsing a response also drops the fields
 * that its schema does not name, such as a voucher code. The type provider's own serializer encodes
 * instead of parsing, which zod does not compile.
 */
export function registerSchemaCompilers(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  app.setSerializerCompiler<z.ZodType>(({ schema, method, url }) => {
    const compiledSchema = z.compile(schema);
    return (body) => {
      const { data, error } = compiledSchema.safeParse(body);
      if (error) throw new ResponseSerializationError(method, url, { cause: error });
      return JSON.stringify(data);
    };
  });
}
