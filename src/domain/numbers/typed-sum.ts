import { add, divide, type Fraction, multiply, subtract } from './fraction';

const TOKEN = /[-+*/()]|[^-+*/()]+/g;

/** The usual ways of typing each operator, as the four that the parser knows. */
export function normaliseOperators(text: string): string {
  return text.replace(/[x×]/gi, '*').replace(/÷/g, '/').replace(/[−–]/g, '-');
}

export function hasOperator(text: string): boolean {
  return /.[-+*/()]/.test(text);
}

/** Works out `3,2*2,4+1` exactly. Null when it is no sum, or divides by zero. */
export function evaluateSum(
  text: string,
  readOperand: (operand: string) => Fraction | null,
): Fraction | null {
  const tokens = (text.match(TOKEN) ?? []).map((token) => token.trim()).filter(Boolean);
  let next = 0;
  const take = (...wanted: string[]) =>
    wanted.includes(tokens[next] ?? '') ? tokens[next++] : undefined;

  function factor(): Fraction | null {
    if (take('-')) {
      const value = factor();
      return value && { ...value, numerator: -value.numerator };
    }
    if (!take('(')) return readOperand(tokens[next++] ?? '');
    const inner = sum();
    return take(')') ? inner : null;
  }

  function product(): Fraction | null {
    let value = factor();
    for (let operator; value && (operator = take('*', '/'));) {
      const right = factor();
      if (!right || (operator === '/' && right.numerator === 0n)) return null;
      value = operator === '*' ? multiply(value, right) : divide(value, right);
    }
    return value;
  }

  function sum(): Fraction | null {
    let value = product();
    for (let operator; value && (operator = take('+', '-'));) {
      const right = product();
      value = right && (operator === '+' ? add(value, right) : subtract(value, right));
    }
    return value;
  }

  const result = sum();
  return next === tokens.length ? result : null;
}
