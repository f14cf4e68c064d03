/** The result of parsing user input. `error` is displayed to the user. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };
