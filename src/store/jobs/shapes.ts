import { array, boolean, number, object, type Schema, string } from 'yup';

import { NUMBER_RULES } from '@/domain/numbers/number-rules';

// Schemas that the compiler holds against the domain's types, so that neither can change alone.

/** A schema that lets through values of this type. */
export interface Shape<Value> {
  readonly __outputType: Value;
}

/** Every field needs a shape, the optional ones too. */
type Fields<Value> = { [Key in keyof Required<Value>]: Shape<Value[Key]> };

export const asSchema = (shape: Shape<unknown>) => shape as Schema;

export function shapeOf<Value>(fields: Fields<Value>): Shape<Value> {
  return asSchema(object(fields as Record<string, Schema>).required());
}

export function listOf<Value>(shape: Shape<Value>, max = Infinity): Shape<Value[]> {
  return array(asSchema(shape)).required().max(max);
}

export function optional<Value>(shape: Shape<Value>): Shape<Value | undefined> {
  return asSchema(shape).optional();
}

export function orNull<Value>(shape: Shape<Value>): Shape<Value | null> {
  return asSchema(shape).nullable();
}

export const text = string().defined();
export const flag = boolean().required();
export const mark = boolean().isTrue().optional();
export const oneOf = <const Value extends string>(...values: Value[]) => text.oneOf(values);
export const upTo = (max: number, min = 0) => number().required().integer().min(min).max(max);

export const quantity = upTo(NUMBER_RULES.quantity.max);
export const divisor = upTo(NUMBER_RULES.quantity.max, 1);
export const percent = upTo(NUMBER_RULES.taxRate.max);
export const length = upTo(Number.MAX_SAFE_INTEGER);
