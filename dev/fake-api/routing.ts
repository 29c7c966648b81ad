import type { ErrorResponse, Membership, paths, Permission, User } from '@/types/api';
import type { FakeState } from './state';

export class FakeRefusal extends Error {
  readonly body: ErrorResponse;

  constructor(code: ErrorResponse['code'], details?: ErrorResponse['details']) {
    super(code);
    this.body = { code, message: code, details };
  }
}

export function requireRecord<Row>(record: Row | undefined): Row {
  if (record === undefined) throw new FakeRefusal('not_found');
  return record;
}

export function filterByBusiness<Row extends { businessId: string }>(rows: Row[], member: Membership): Row[] {
  return rows.filter(({ businessId }) => businessId === member.businessId);
}

type Method = 'get' | 'post' | 'patch' | 'delete';
type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : void;
type BodyOf<Operation> = Operation extends { requestBody?: infer Body } ? JsonOf<NonNullable<Body>> : never;
type ResultOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

export interface FakeRequest<Body = unknown> {
  state: FakeState;
  body: Body;
  /** The path's one parameter, or an empty string. */
  pathParameter: string;
  query: URLSearchParams;
  idempotencyKey: string | null;
  sessionToken: string;
  requireUser(): User;
  /** Admits an active member who meets any of `requirements`, or any member without them. */
  requireMember(...requirements: (Permission | 'owner')[]): Membership;
}

export interface FakeRoute {
  method: Method;
  path: string;
  handle(request: FakeRequest): unknown;
}

/** The handler's body and result have the types that the OpenAPI file gives the route. */
export function defineRoute<Path extends keyof paths, RouteMethod extends Method>(
  method: RouteMethod,
  path: Path,
  handle: (request: FakeRequest<BodyOf<paths[Path][RouteMethod]>>) => ResultOf<paths[Path][RouteMethod]>,
): FakeRoute {
  return { method, path, handle };
}

/** One page of `rows`, newest first. */
export function createPage<Row extends { id: string }>(
  rows: Row[],
  query: URLSearchParams,
): { items: Row[]; nextCursor: string | null } {
  const cursor = query.get('cursor');
  const limit = Number(query.get('limit') ?? 30);
  const remainingRows = rows.filter((row) => cursor === null || row.id < cursor).reverse();
  return {
    items: remainingRows.slice(0, limit),
    nextCursor: remainingRows.length > limit ? (remainingRows[limit - 1]?.id ?? null) : null,
  };
}
