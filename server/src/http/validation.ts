import type { FastifySchemaCompiler, FastifyTypeProvider } from 'fastify';
import * as v from 'valibot';

/** Types each part of a request as the output of its schema. */
export interface ValibotTypeProvider extends FastifyTypeProvider {
  validator: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
}

/** Fastify answers an error with 400. Its message names the first invalid field, such as `body/email`. */
export const compileValidator: FastifySchemaCompiler<v.GenericSchema> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    const result = v.safeParse(schema, input, { abortEarly: true });
    if (result.success) return { value: result.output };
    const [issue] = result.issues;
    return { error: new Error(`${httpPart}/${v.getDotPath(issue) ?? ''} ${issue.message}`) };
  };
