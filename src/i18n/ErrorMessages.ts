/** One message for each code, plus optional plural and context variants such as `code_one`. */
export type ErrorMessages<Code extends string> = Record<Code | `${Code}_${string}`, string>;
