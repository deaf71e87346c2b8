import { idField } from '@duckrow/domain/fields';
import type { FamilyRecord } from '@duckrow/domain/records';
import type { Request, RequestHandler } from 'express';
import { z } from 'zod';
import type { AccountContext, FamilyContext } from '../context';
import { findEarlierCreate, isRepeatedEdit } from '../modules/sync/sync.repeats';
import type { RecordSource } from '../modules/sync/sync.source';
import { answer, answerCompressed } from './answers';
import { asAccount, asMember } from './caller';

const withId = z.object({ id: idField });
const optionalKey = idField.optional();

/** The `:id` of a route. */
export function idOf(request: Request): string {
  return String(request.params.id).toLowerCase();
}

/** A route for anyone who is signed in. Work that returns nothing answers 204. */
export function accountRoute(
  work: (context: AccountContext, request: Request) => unknown,
  status?: number,
): RequestHandler {
  return (request, response) =>
    answer(
      response,
      asAccount(request, (context) => work(context, request)),
      status,
    );
}

/** A route for the members of a family. A write that repeats an `Idempotency-Key` is not applied again. */
export function memberRoute(
  work: (context: FamilyContext, request: Request) => unknown,
  status?: number,
): RequestHandler {
  return (request, response) => {
    const result = asMember(request, (context) => {
      const key = optionalKey.parse(request.headers['idempotency-key']);
      return key && isRepeatedEdit(context, key) ? undefined : work(context, request);
    });
    if (Array.isArray(result)) answerCompressed(response, result);
    else answer(response, result, status);
  };
}

/** A route that makes a record under the phone's id. A repeat is answered before any rule is checked. */
export function createRoute<Input, Created extends FamilyRecord>(
  source: RecordSource<Created>,
  schema: z.ZodType<Input>,
  create: (context: FamilyContext, input: Input) => Created,
  present: (context: FamilyContext, record: Created) => unknown = (_context, record) => record,
): RequestHandler {
  return (request, response) => {
    const { result, status } = asMember(request, (context) => {
      const earlier = findEarlierCreate(context, source, withId.parse(request.body).id);
      const record = earlier ? earlier.record : create(context, schema.parse(request.body));
      return { result: record && present(context, record), status: earlier ? 200 : 201 };
    });
    answer(response, result, status);
  };
}
