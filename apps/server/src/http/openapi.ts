import { ErrorBody } from '@skinscan/domain/schemas/auth';
import type { Type } from 'arktype';
import { Hono } from 'hono';
import { describeRoute, generateSpecs, resolver, validator, type DescribeRouteOptions } from 'hono-openapi';
import type { Route, RouteSpec } from './route.ts';

/** JSON Schema cannot say what a predicate or a morph does, so those show as their base type. */
const LENIENT = { options: { fallback: (context: { base: object }) => context.base } };

const jsonContent = (schema: Type) => ({ 'application/json': { schema: resolver(schema, LENIENT) } });

function operation(spec: RouteSpec): DescribeRouteOptions {
  const content = spec.response ? jsonContent(spec.response) : spec.produces && { [spec.produces]: {} };
  return {
    summary: spec.summary,
    security: { none: [], optional: [{}, { bearer: [] }], required: [{ bearer: [] }] }[
      spec.auth ?? 'required'
    ],
    ...(spec.consumes && { requestBody: { required: true, content: { [spec.consumes]: {} } } }),
    responses: {
      ...(content
        ? { [spec.status ?? 200]: { description: 'Done', content } }
        : { 204: { description: 'Done' } }),
      default: { description: 'Refused or failed', content: jsonContent(ErrorBody) },
    },
  };
}

/** hono-openapi reads middleware, so it is given an app of its own that never serves a request. */
export function describeApi(routes: Route[]) {
  const described = new Hono();
  for (const { method, path, spec } of routes) {
    described[method](path, describeRoute(operation(spec)));
    const inputs = [
      ['param', spec.params],
      ['query', spec.query],
      ['json', spec.body],
    ] as const;
    for (const [target, schema] of inputs) {
      if (schema) described[method](path, validator(target, schema as Type, undefined, LENIENT));
    }
  }
  return generateSpecs(described, {
    excludeStaticFile: false,
    defaultValidationErrorResponse: false,
    documentation: {
      info: { title: 'Skinscan API', description: 'Accounts, products, sync and photos', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
  });
}
